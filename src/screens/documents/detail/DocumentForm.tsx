import type {ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {CONTENT_COLUMN, SCREEN_MARGIN} from '../../../theme';
import {AttachmentsSection} from './sections/AttachmentsSection';
import {ConflictNotices, RejectedEditNotices} from './sections/EditNotices';
import {FieldSections} from './sections/FieldSections';
import {LineItemsSection} from './sections/LineItemsSection';
import {NotesSection} from './sections/NotesSection';
import {OriginSection} from './sections/OriginSection';
import {StatusNotices} from './sections/StatusNotices';
import {SyncSection} from './sections/SyncSection';
import {TagsSection} from './sections/TagsSection';
import type {DocumentEditor} from './useDocumentEditor';
import type {OpenableFile} from './useFileOpener';

interface DocumentFormProps {
  editor: DocumentEditor;
  onOpenDocument(documentId: string): void;
  onOpenFile(file: OpenableFile): void;
  onOpenOriginal(): void;
}

export function DocumentForm({
  editor,
  onOpenDocument,
  onOpenFile,
  onOpenOriginal,
}: DocumentFormProps): ReactElement {
  const {document, scroller} = editor;
  return (
    <ScrollView {...scroller.scrollViewProps} keyboardShouldPersistTaps="handled">
      <View ref={scroller.contentRef} collapsable={false} style={styles.content}>
        <View style={styles.notices}>
          {/* With the gap, this leaves a margin above the first notice and none without one. */}
          <View />
          <RejectedEditNotices editor={editor} />
          <ConflictNotices editor={editor} />
          <StatusNotices document={document} onOpenDocument={onOpenDocument} />
        </View>
        <FieldSections editor={editor} />
        <LineItemsSection editor={editor} />
        <TagsSection editor={editor} />
        <NotesSection editor={editor} />
        <AttachmentsSection document={document} onOpen={onOpenFile} />
        <SyncSection editor={editor} />
        <OriginSection document={document} onOpenOriginal={onOpenOriginal} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {...CONTENT_COLUMN, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 24},
  notices: {gap: 12},
});
