import type {ReactElement} from 'react';
import {type StyleProp, TextInput, View, type ViewStyle} from 'react-native';
import {MAX_SEARCH_QUERY_LENGTH} from '../../../../server/src/domain/limits';
import {Icon, IconButton} from '../../../components';
import {FONTS, makeStyles, MIN_TOUCH_SIZE, RADIUS, useColors, useThemeMode} from '../../../theme';

interface SearchFieldProps {
  label: string;
  placeholder?: string;
  value: string;
  onChange(value: string): void;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({
  label,
  placeholder = label,
  value,
  onChange,
  style,
}: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const {mode} = useThemeMode();
  return (
    <View style={[styles.frame, style]}>
      <Icon name="magnify" size={22} color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={colors.textSecondary}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="search"
        keyboardAppearance={mode}
        maxFontSizeMultiplier={2}
        maxLength={MAX_SEARCH_QUERY_LENGTH}
        numberOfLines={1}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          size={18}
          color="textSecondary"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 12,
    borderRadius: RADIUS.card,
    backgroundColor: colors.background,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 0,
    paddingVertical: 8,
    fontFamily: FONTS.regular,
    fontSize: 16,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
