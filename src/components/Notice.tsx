import type {ReactElement, ReactNode} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import {RADIUS, type Tone, TONE_COLORS, useColors} from '../theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information-outline',
  primary: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-circle-outline',
  error: 'alert-circle-outline',
};

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  /** Actions, laid out in a row below the message. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A tinted message inside a screen, a form or a sheet. */
export function Notice({
  message,
  title,
  tone = 'primary',
  icon = TONE_ICONS[tone],
  children,
  style,
}: NoticeProps): ReactElement {
  const colors = useColors();
  const {text, tint} = TONE_COLORS[tone];
  return (
    <View style={[styles.notice, {backgroundColor: colors[tint]}, style]}>
      <Icon name={icon} size={20} color={text} />
      <View style={styles.body}>
        {title ? (
          <AppText variant="label" color={text}>
            {title}
          </AppText>
        ) : null}
        <AppText
          role={tone === 'error' ? 'alert' : undefined}
          aria-live="polite"
          variant="bodySmall"
          color={text}>
          {message}
        </AppText>
        {children ? <View style={styles.actions}>{children}</View> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {flexDirection: 'row', gap: 10, padding: 12, borderRadius: RADIUS.card},
  body: {flex: 1, gap: 2},
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginTop: 8},
});
