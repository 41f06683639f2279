import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {RADIUS, type Tone, TONE_COLORS, useColors} from '../theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

export interface StatusChipProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function StatusChip({label, tone = 'neutral', icon}: StatusChipProps): ReactElement {
  const colors = useColors();
  const {text, tint} = TONE_COLORS[tone];
  return (
    <View style={[styles.chip, {backgroundColor: colors[tint]}]}>
      {icon && <Icon name={icon} size={14} color={text} />}
      <AppText variant="tag" color={text} numberOfLines={1} maxFontSizeMultiplier={1.5}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: RADIUS.chip,
  },
});
