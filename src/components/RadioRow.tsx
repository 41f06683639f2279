import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {makeStyles} from '../theme';
import {Icon} from './Icon';
import {ListRow, type ListRowProps} from './ListRow';

const INDICATOR_ICONS = {
  radio: {selected: 'radiobox-marked', unselected: 'radiobox-blank'},
  checkbox: {selected: 'checkbox-marked', unselected: 'checkbox-blank-outline'},
} as const;

interface RadioRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'leading' | 'value' | 'isDisabled'
> {
  isSelected: boolean;
  onPress(): void;
  /** `checkbox` is for lists that allow several choices. */
  role?: 'radio' | 'checkbox';
  /** Shown below the title while the row is selected. */
  children?: ReactNode;
}

export function RadioRow({
  isSelected,
  role = 'radio',
  children,
  ...rowProps
}: RadioRowProps): ReactElement {
  const styles = useStyles();
  const indicatorIcon = INDICATOR_ICONS[role][isSelected ? 'selected' : 'unselected'];
  return (
    <View style={isSelected && role === 'radio' && styles.selected}>
      <ListRow
        {...rowProps}
        role={role}
        aria-checked={isSelected}
        trailing={
          <Icon
            name={indicatorIcon}
            size={22}
            color={isSelected ? 'primaryText' : 'textSecondary'}
          />
        }
      />
      {isSelected && children ? (
        <View style={[styles.details, rowProps.icon && styles.indented]}>{children}</View>
      ) : null}
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  selected: {backgroundColor: colors.primaryTint},
  details: {paddingHorizontal: 14, paddingBottom: 12},
  indented: {paddingLeft: 48},
}));
