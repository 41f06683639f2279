import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText, Icon, type IconName, Touchable} from '../../../components';

export interface Tool {
  icon: IconName;
  label: string;
  isDisabled?: boolean;
  onPress(): void;
}

export function ToolRow({tools}: {tools: Tool[]}): ReactElement {
  return (
    <View style={styles.row}>
      {tools.map(({icon, label, isDisabled, onPress}) => (
        <Touchable
          key={label}
          aria-label={label}
          disabled={isDisabled}
          onPress={onPress}
          style={styles.tool}>
          <Icon name={icon} />
          <AppText variant="tag" weight="medium" align="center" maxFontSizeMultiplier={1.4}>
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  tool: {flex: 1, minHeight: 52, alignItems: 'center', justifyContent: 'center', gap: 4},
});
