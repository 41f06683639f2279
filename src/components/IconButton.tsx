import type {ReactElement} from 'react';
import {View} from 'react-native';
import {type ColorName, makeStyles, MIN_TOUCH_SIZE, RADIUS} from '../theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

export const MAX_BADGE_COUNT = 99;

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. Include the meaning of the badge. */
  label: string;
  onPress(): void;
  color?: ColorName;
  size?: number;
  badgeCount?: number;
  badgeColor?: 'primary' | 'danger';
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  size,
  badgeCount = 0,
  badgeColor = 'primary',
  isDisabled,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={onPress} style={styles.button}>
      <Icon name={icon} color={color} size={size} />
      {badgeCount > 0 && (
        <View style={[styles.badge, badgeColor === 'danger' && styles.dangerBadge]}>
          <AppText variant="tag" color="onPrimary" maxFontSizeMultiplier={1.2} isTabular>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = makeStyles(({colors}) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: {
    position: 'absolute',
    top: 2,
    right: 0,
    minWidth: 20,
    paddingHorizontal: 4,
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.primary,
  },
  dangerBadge: {backgroundColor: colors.danger},
}));
