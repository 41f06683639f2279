import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText, Icon, type IconName, Touchable} from '../../../components';

export interface Tool {
  icon: IconName;
  label: string;
  isDisabled?: boolean;
  onPress(): void;
}

export function ToolButton({icon, label, isDisabled, onPress}: Tool): ReactElement {
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={onPress} style={styles.tool}>
      <Icon name={icon} />
      <AppText variant="tag" weight="medium" align="center" maxFontSizeMultiplier={1.4}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function ToolRow({tools}: {tools: Tool[]}): ReactElement {
  return (
    <View style={styles.row}>
      {tools.map(tool => (
        <ToolButton key={tool.label} {...tool} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', justifyContent: 'space-around'},
  tool: {
    minWidth: 64,
    flexShrink: 1,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
  },
});
