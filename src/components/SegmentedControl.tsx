import type {ReactElement} from 'react';
import {View} from 'react-native';
import {makeStyles, RADIUS} from '../theme';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

interface SegmentedControlProps<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  options: ReadonlyArray<{value: Value; label: string}>;
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            hitSlop={{top: 3, bottom: 3}}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}>
            <AppText variant="label" align="center" color={isSelected ? 'text' : 'textSecondary'}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({colors, mode}) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: RADIUS.card,
    backgroundColor: colors.neutralTint,
  },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: 38,
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: RADIUS.card - 3,
  },
  selected: {
    backgroundColor: mode === 'dark' ? colors.background : colors.card,
    boxShadow: `0 1px 3px ${colors.shadow}`,
  },
}));
