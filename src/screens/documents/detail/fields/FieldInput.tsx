import {type ReactElement, useState} from 'react';
import {TextInput, type TextInputProps, View} from 'react-native';
import {MAX_TEXT_FIELD_LENGTH} from '../../../../../server/src/domain/limits';
import {AppText} from '../../../../components';
import {FONTS, makeStyles, useColors, useThemeMode} from '../../../../theme';
import {formatMoney} from '../../../../utils/formatMoney';
import type {DocumentEditor} from '../useDocumentEditor';
import {
  FIELD_LABELS,
  formatInputValue,
  type InputFieldName,
  isAmountField,
  isDateField,
} from './fieldText';
import {getDateOrder, getDatePlaceholder, parseTypedDate} from './typedDate';
import {hasThreeDecimals, keepMinusSign, listReadings} from './typedNumber';

const DATE_ORDER = getDateOrder();

function getKeyboardProps(fieldName: InputFieldName): TextInputProps {
  if (isAmountField(fieldName) || isDateField(fieldName)) {
    return {keyboardType: 'decimal-pad', selectTextOnFocus: true};
  }
  if (fieldName === 'currency') {
    return {autoCapitalize: 'characters', selectTextOnFocus: true};
  }
  return {
    autoCapitalize: fieldName === 'vendorName' ? 'words' : 'characters',
    multiline: true,
    scrollEnabled: false,
    submitBehavior: 'blurAndSubmit',
  };
}

/** Returns the currency's symbol as a prefix, also in a locale that writes it after the amount. */
function getCurrencySymbol(currency: string | null): string {
  const [, prefix = '', suffix = ''] = /^(\D*)\d.*?(\D*)$/.exec(formatMoney('1', currency)) ?? [];
  return suffix ? `${suffix.trim()} ` : prefix;
}

interface FieldInputProps {
  editor: DocumentEditor;
  fieldName: InputFieldName;
}

/** Shows the user's own text while they type, and the formatted value otherwise. */
export function FieldInput({editor, fieldName}: FieldInputProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const {mode} = useThemeMode();
  const [typed, setTyped] = useState<{text: string; value: string} | null>(null);
  const value = editor.values[fieldName];
  const isAmbiguous = editor.draft.ambiguousAmounts.some(({field}) => field === fieldName);
  const storedText = isAmbiguous ? (value ?? '') : formatInputValue(fieldName, value);
  const text = typed?.value === value ? typed.text : storedText;
  const isAmount = isAmountField(fieldName);
  const isDate = isDateField(fieldName);
  const symbol = isAmount && text !== '' ? getCurrencySymbol(editor.preview.currency) : '';

  function storeInput(typedText: string, parsedValue: string | null | undefined): void {
    const typedValue = parsedValue ?? typedText;
    setTyped({text: typedText, value: typedValue});
    editor.setValues({[fieldName]: typedValue});
  }

  function changeAmount(enteredText: string): void {
    const typedText = keepMinusSign(enteredText, text);
    const readings = listReadings(typedText, hasThreeDecimals(editor.preview.currency));
    storeInput(typedText, readings.length === 1 ? readings[0] : null);
    if (readings.length > 1) {
      editor.updateDraft(draft => ({
        ...draft,
        ambiguousAmounts: [...draft.ambiguousAmounts, {field: fieldName, readings}],
      }));
    }
  }

  function changeText(typedText: string): void {
    storeInput(typedText, isDate ? parseTypedDate(typedText, DATE_ORDER) : null);
  }

  return (
    <View style={styles.line}>
      {symbol ? (
        <AppText aria-hidden variant="bodyStrong" style={styles.symbol}>
          {symbol}
        </AppText>
      ) : null}
      <View style={styles.frame}>
        {/* The input covers this invisible copy, so that the row grows when a long value wraps. */}
        <AppText aria-hidden weight="medium" style={styles.sizer}>
          {text || ' '}
        </AppText>
        <TextInput
          {...getKeyboardProps(fieldName)}
          aria-label={FIELD_LABELS[fieldName]}
          value={text}
          placeholder={isDate ? getDatePlaceholder(DATE_ORDER) : 'Add'}
          placeholderTextColor={colors.textSecondary}
          readOnly={!editor.document.permissions.canEdit}
          autoCorrect={false}
          autoComplete="off"
          returnKeyType="done"
          keyboardAppearance={mode}
          maxLength={MAX_TEXT_FIELD_LENGTH}
          maxFontSizeMultiplier={2}
          onChangeText={isAmount ? changeAmount : changeText}
          onFocus={() => editor.focusField(fieldName)}
          onBlur={() => {
            setTyped(null);
            editor.blurField();
          }}
          style={[styles.input, isAmount && styles.amount, text === '' && styles.empty]}
        />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  // The input reaches up over its label, so that the whole row is its touch target.
  line: {flexDirection: 'row', marginTop: -24, marginBottom: -8},
  frame: {flex: 1},
  symbol: {paddingTop: 24},
  sizer: {paddingTop: 24, paddingBottom: 8, opacity: 0},
  input: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: '100%',
    paddingTop: 24,
    paddingBottom: 8,
    paddingHorizontal: 0,
    textAlignVertical: 'top',
    lineHeight: 22,
    fontFamily: FONTS.medium,
    fontSize: 16,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  amount: {fontFamily: FONTS.semiBold, fontVariant: ['tabular-nums']},
  empty: {fontFamily: FONTS.regular},
}));
