import {type ReactElement, useState} from 'react';
import {Keyboard, StyleSheet} from 'react-native';
import {isDateString} from '../../../../../server/src/domain/calendarDate';
import {AppText, Button, DateSheet, Icon, IconButton, Touchable} from '../../../../components';
import {MIN_TOUCH_SIZE} from '../../../../theme';
import {getToday} from '../../../../utils/formatDate';
import type {DocumentEditor} from '../useDocumentEditor';
import {getSignChange} from './fieldChoices';
import {FIELD_LABELS, type InputFieldName, isDateField} from './fieldText';

interface FieldActionProps {
  editor: DocumentEditor;
  fieldName: InputFieldName;
}

/** The calendar of a date, or the sign button of the amount that is being typed. */
export function InputAccessory({editor, fieldName}: FieldActionProps): ReactElement | null {
  const [isPicking, setIsPicking] = useState(false);
  const label = FIELD_LABELS[fieldName];
  if (!isDateField(fieldName)) {
    const signChange = editor.chosenField === fieldName && getSignChange(editor, fieldName);
    return signChange ? (
      <IconButton
        icon="plus-minus-variant"
        size={20}
        color="primaryText"
        label={`Change the sign of ${label}`}
        onPress={() => editor.setValues(signChange)}
      />
    ) : null;
  }
  const value = editor.values[fieldName];

  function openCalendar(): void {
    Keyboard.dismiss();
    editor.activateField(fieldName);
    setIsPicking(true);
  }

  return (
    <>
      <IconButton
        icon="calendar-blank-outline"
        size={20}
        color="primaryText"
        label={`Calendar for ${label}`}
        onPress={openCalendar}
      />
      <DateSheet
        isVisible={isPicking}
        title={label}
        value={value !== null && isDateString(value) ? value : null}
        maxDate={fieldName === 'paidAt' ? getToday() : undefined}
        onSelect={date => editor.setValues({[fieldName]: date})}
        onClear={() => editor.setValues({[fieldName]: null})}
        onClose={() => setIsPicking(false)}
      />
    </>
  );
}

export function ConfirmButton({editor, fieldName}: FieldActionProps): ReactElement | null {
  if (fieldName === 'paidAt') {
    return null;
  }
  const label = FIELD_LABELS[fieldName];
  if (editor.preview.flaggedFields.includes(fieldName)) {
    const title = editor.preview[fieldName] === null ? 'Leave empty' : 'Confirm';
    return (
      <Button
        title={title}
        accessibilityLabel={`${title}: ${label}`}
        icon="check"
        variant="outline"
        size="small"
        onPress={() => editor.setConfirmed(fieldName, true)}
        style={styles.confirm}
      />
    );
  }
  return editor.edit.confirmedFields.includes(fieldName) ? (
    <Touchable
      aria-label={`Undo confirming ${label}`}
      onPress={() => editor.setConfirmed(fieldName, false)}
      style={styles.confirmed}>
      <Icon name="check-circle" size={18} color="successText" />
      <AppText variant="label" color="successText">
        Confirmed
      </AppText>
    </Touchable>
  ) : null;
}

const styles = StyleSheet.create({
  confirm: {maxWidth: '50%'},
  confirmed: {minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 6},
});
