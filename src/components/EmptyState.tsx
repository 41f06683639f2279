import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsLargeText} from '../hooks/useIsLargeText';
import {RADIUS, type Tone, TONE_COLORS, useColors} from '../theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {ReceiptsIllustration} from './ReceiptsIllustration';

interface EmptyStateProps {
  title: string;
  message: string;
  /** Replaces the illustration of receipts. */
  icon?: IconName;
  tone?: Tone;
  /** Buttons, stacked below the message. */
  children?: ReactNode;
}

/** Centres itself in its parent. Put it in a scroll view, since large text can overflow. */
export function EmptyState({
  title,
  message,
  icon,
  tone = 'primary',
  children,
}: EmptyStateProps): ReactElement {
  const colors = useColors();
  const {text, tint} = TONE_COLORS[tone];
  const isLargeText = useIsLargeText();
  const picture = icon ? (
    <View style={[styles.iconCircle, {backgroundColor: colors[tint]}]}>
      <Icon name={icon} size={44} color={text} />
    </View>
  ) : (
    <ReceiptsIllustration />
  );
  return (
    <View style={[styles.container, isLargeText && styles.wide]}>
      {!isLargeText && picture}
      <AppText role="heading" variant="title" align="center" style={styles.title}>
        {title}
      </AppText>
      <AppText color="textSecondary" align="center" style={styles.message}>
        {message}
      </AppText>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 400,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 20,
    paddingVertical: 24,
  },
  wide: {maxWidth: '100%', paddingHorizontal: 0, paddingTop: 0},
  iconCircle: {
    width: 104,
    height: 104,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  title: {alignSelf: 'stretch', marginTop: 24, marginBottom: 8},
  message: {alignSelf: 'stretch'},
  actions: {alignSelf: 'stretch', gap: 12, marginTop: 24},
});
