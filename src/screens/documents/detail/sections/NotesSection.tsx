import type {ReactElement} from 'react';
import {View} from 'react-native';
import {SectionHeader, TextField} from '../../../../components';
import {VALIDATION_MESSAGES} from '../fields/fieldText';
import type {DocumentEditor} from '../useDocumentEditor';

export function NotesSection({editor}: {editor: DocumentEditor}): ReactElement {
  const errorCode = editor.getError('notes');
  return (
    <View ref={editor.scroller.registerField('notes')} collapsable={false}>
      <SectionHeader title="Notes" />
      <TextField
        label="Notes"
        isLabelHidden
        multiline
        placeholder="What was this for?"
        value={editor.values.notes}
        error={errorCode && VALIDATION_MESSAGES[errorCode]}
        readOnly={!editor.document.permissions.canEdit}
        onChangeText={notes => editor.setValues({notes})}
        onFocus={() => editor.focusField('notes')}
        onBlur={editor.blurField}
      />
    </View>
  );
}
