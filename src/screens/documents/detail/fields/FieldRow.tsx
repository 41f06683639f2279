import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {FlagReason} from '../../../../../server/src/domain/documentState';
import {AppText, Pill} from '../../../../components';
import {useWorkspace} from '../../../../context/WorkspaceContext';
import {useIsLargeText} from '../../../../hooks/useIsLargeText';
import type {ColorName} from '../../../../theme';
import type {DocumentEditor} from '../useDocumentEditor';
import {ConfirmButton, InputAccessory} from './FieldAction';
import {
  type FieldChoice,
  getCreditNoteChoice,
  listAlternatives,
  listAmountReadings,
} from './fieldChoices';
import {FieldError} from './FieldError';
import {FieldInput} from './FieldInput';
import {FIELD_LABELS, type InputFieldName} from './fieldText';
import {FlaggedArea} from './FlaggedArea';
import {PillRow} from './PillRow';

/** A failed totals check is explained once, for all amounts, by `TotalsMessage`. */
const REASON_TEXTS: Partial<Record<FlagReason, string>> = {
  missing: 'not found',
  low_confidence: 'not sure this is right',
};

interface FieldRowProps {
  editor: DocumentEditor;
  fieldName: InputFieldName;
}

export function FieldRow({editor, fieldName}: FieldRowProps): ReactElement {
  const {baseCurrency} = useWorkspace();
  const isLargeText = useIsLargeText();
  const {canEdit} = editor.document.permissions;
  const label = FIELD_LABELS[fieldName];
  const reason = fieldName === 'paidAt' ? undefined : editor.preview.flagReasons[fieldName];
  const reasonText = reason && REASON_TEXTS[reason];
  const isChosen = editor.chosenField === fieldName;
  const isConfirmed = editor.edit.confirmedFields.some(name => name === fieldName);
  const error = editor.errors.find(({field}) => field === fieldName);
  const unflaggedColor: ColorName = isChosen ? 'primaryText' : 'textSecondary';

  function listChoices(): FieldChoice[] {
    if (editor.getError(fieldName) === 'ambiguous_amount') {
      return listAmountReadings(editor, fieldName);
    }
    if (error?.code === 'negative_gross_requires_credit_tag') {
      return [getCreditNoteChoice(editor)];
    }
    const isOffered = reasonText || (isChosen && !isConfirmed) || fieldName === 'paidAt';
    return isOffered ? listAlternatives(editor, fieldName, baseCurrency) : [];
  }

  const choices = canEdit ? listChoices() : [];
  return (
    <FlaggedArea ref={editor.scroller.registerField(fieldName)} isFlagged={Boolean(reason)}>
      <View style={[styles.line, isLargeText && styles.wrapped]}>
        <View style={isLargeText ? styles.wideField : styles.field}>
          <AppText variant="caption" color={reason ? 'warningText' : unflaggedColor}>
            {reasonText ? `${label} · ${reasonText}` : label}
          </AppText>
          <FieldInput editor={editor} fieldName={fieldName} />
        </View>
        {canEdit && <InputAccessory editor={editor} fieldName={fieldName} />}
        {canEdit && <ConfirmButton editor={editor} fieldName={fieldName} />}
      </View>
      <FieldError code={editor.getError(fieldName)} />
      {choices.length > 0 && (
        <PillRow>
          {choices.map(choice => (
            <Pill
              key={choice.label}
              label={choice.label}
              accessibilityLabel={`${label}: ${choice.label}`}
              onPress={() => editor.setValues(choice.changes)}
            />
          ))}
        </PillRow>
      )}
    </FlaggedArea>
  );
}

const styles = StyleSheet.create({
  line: {minHeight: 44, flexDirection: 'row', alignItems: 'center', gap: 4},
  field: {flex: 1},
  // Leaves room for an icon, and moves the Confirm button to the next line.
  wrapped: {flexWrap: 'wrap'},
  wideField: {flexGrow: 1, flexBasis: '75%'},
});
