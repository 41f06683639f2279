import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsLargeText} from '../hooks/useIsLargeText';
import type {ColorName} from '../theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable, type TouchableProps} from './Touchable';

export interface ListRowProps extends Pick<
  TouchableProps,
  'role' | 'aria-checked' | 'aria-label' | 'style' | 'testID'
> {
  title: string;
  subtitle?: string;
  subtitleColor?: ColorName;
  icon?: IconName;
  /** Replaces `icon`, such as an avatar or a thumbnail. */
  leading?: ReactNode;
  /** Secondary text on the right, or below the title when the text size is large. */
  value?: string;
  trailing?: ReactNode;
  /** Defaults to true for a pressable row without `trailing`. */
  hasChevron?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  subtitleColor = 'textSecondary',
  icon,
  leading,
  value,
  trailing,
  onPress,
  isDestructive,
  hasChevron = Boolean(onPress) && !trailing && !isDestructive,
  isDisabled,
  style,
  ...viewProps
}: ListRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const valueText = value ? (
    <AppText
      variant="bodySmall"
      color="textSecondary"
      numberOfLines={2}
      style={!isLargeText && styles.value}>
      {value}
    </AppText>
  ) : null;
  const content = (
    <>
      {leading ??
        (icon && (
          <Icon name={icon} size={22} color={isDestructive ? 'errorText' : 'primaryText'} />
        ))}
      <View style={styles.texts}>
        <AppText
          weight={leading ? 'semiBold' : 'medium'}
          color={isDestructive ? 'errorText' : 'text'}
          numberOfLines={isLargeText ? 4 : 2}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color={subtitleColor}>
            {subtitle}
          </AppText>
        ) : null}
        {isLargeText && valueText}
      </View>
      {!isLargeText && valueText}
      {trailing}
      {hasChevron && <Icon name="chevron-right" size={20} color="textSecondary" />}
    </>
  );
  return onPress ? (
    <Touchable
      {...viewProps}
      feedback="highlight"
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.row, style]}>
      {content}
    </Touchable>
  ) : (
    <View {...viewProps} style={[styles.row, style]}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 12,
  },
  texts: {flex: 1, gap: 2},
  value: {maxWidth: '50%', textAlign: 'right'},
});
