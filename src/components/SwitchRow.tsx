import {Switch} from '@rneui/themed';
import type {ReactElement} from 'react';
import {useColors} from '../theme';
import {ListRow, type ListRowProps} from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'isDisabled'> {
  value: boolean;
  onValueChange(value: boolean): void;
}

export function SwitchRow({
  value,
  onValueChange,
  isDisabled,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const colors = useColors();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          accessibilityLabel={rowProps.title}
          value={value}
          disabled={isDisabled}
          onValueChange={onValueChange}
          thumbColor={colors.onPrimary}
          trackColor={{true: colors.primary, false: colors.textSecondary}}
        />
      }
    />
  );
}
