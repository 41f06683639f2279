import type {ReactElement} from 'react';
import {ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle} from 'react-native';
import {type ColorName, MIN_TOUCH_SIZE, RADIUS, useColors} from '../theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

const VARIANT_COLORS = {
  primary: {content: 'onPrimary', fill: 'primary'},
  tinted: {content: 'primaryText', fill: 'primaryTint'},
  outline: {content: 'text', fill: 'card'},
  danger: {content: 'onPrimary', fill: 'danger'},
  dangerTinted: {content: 'errorText', fill: 'errorTint'},
  text: {content: 'primaryText', fill: null},
} satisfies Record<string, {content: ColorName; fill: ColorName | null}>;

export interface ButtonProps {
  title: string;
  onPress(): void;
  variant?: keyof typeof VARIANT_COLORS;
  size?: 'regular' | 'small';
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Defaults to `title`. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  title,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = title,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const {content, fill} = VARIANT_COLORS[variant];
  const isSmall = size === 'small';
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled}
      hitSlop={isSmall ? 4 : undefined}
      onPress={() => !isLoading && onPress()}
      style={[
        styles.button,
        isSmall && styles.small,
        fill ? {backgroundColor: colors[fill]} : styles.textOnly,
        variant === 'outline' && [styles.outline, {borderColor: colors.border}],
        style,
      ]}>
      {isLoading && <ActivityIndicator aria-hidden size="small" color={colors[content]} />}
      {icon && !isLoading && <Icon name={icon} size={isSmall ? 18 : 22} color={content} />}
      <AppText
        variant={isSmall ? 'label' : 'bodyStrong'}
        color={content}
        align="center"
        // Both sizes reach 28 dp, so that a pinned footer leaves room for the content.
        maxFontSizeMultiplier={isSmall ? 2 : 1.75}
        style={styles.title}>
        {title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADIUS.card,
  },
  small: {minHeight: 36, gap: 6, paddingHorizontal: 12, paddingVertical: 4, borderRadius: 10},
  textOnly: {minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 12},
  outline: {borderWidth: 1},
  title: {flexShrink: 1},
});
