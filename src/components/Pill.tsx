import type {ReactElement} from 'react';
import {type ColorName, makeStyles, RADIUS} from '../theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

interface PillProps {
  label: string;
  onPress(): void;
  icon?: IconName;
  trailingIcon?: IconName;
  /** Makes the pill a checkbox, with a tick while it is true. */
  isSelected?: boolean;
  /** Uses the selected colours on a pill that stays a button. */
  isHighlighted?: boolean;
  count?: number;
  countColor?: ColorName;
  isDisabled?: boolean;
  accessibilityLabel?: string;
}

export function Pill({
  label,
  onPress,
  icon,
  trailingIcon,
  isSelected,
  isHighlighted,
  count,
  countColor = 'text',
  isDisabled,
  accessibilityLabel,
}: PillProps): ReactElement {
  const styles = useStyles();
  const isActive = isSelected || isHighlighted;
  const leadingIcon = isSelected ? 'check' : icon;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      hitSlop={4}
      onPress={onPress}
      style={[styles.pill, isActive && styles.active]}>
      {leadingIcon && <Icon name={leadingIcon} size={18} color="primaryText" />}
      <AppText
        variant="bodySmall"
        weight="medium"
        color={isActive ? 'primaryText' : 'text'}
        numberOfLines={1}
        style={styles.label}>
        {label}
      </AppText>
      {count !== undefined && (
        <AppText variant="label" color={isActive ? 'primaryText' : countColor} isTabular>
          {count}
        </AppText>
      )}
      {trailingIcon && (
        <Icon name={trailingIcon} size={16} color={isActive ? 'primaryText' : 'textSecondary'} />
      )}
    </Touchable>
  );
}

const useStyles = makeStyles(({colors}) => ({
  pill: {
    minHeight: 36,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 12,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  active: {borderColor: colors.primaryText, backgroundColor: colors.primaryTint},
  label: {flexShrink: 1},
}));
