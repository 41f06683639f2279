import {type ReactElement, useRef} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {CONTENT_COLUMN, SCREEN_MARGIN} from '../../../theme';
import {AttachmentsSection} from './sections/AttachmentsSection';
import {ConflictNotices, RejectedEditNotices} from './sections/EditNotices';
import {FieldSections} from './sections/FieldSections';
import {LineItemsSection} from './sections/LineItemsSection';
import {NotesSection} from './sections/NotesSection';
import {OriginSection} from './sections/OriginSection';
import {StatusNotices} from './sections/StatusNotices';
import {SyncErrorNotice} from './sections/SyncErrorNotice';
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
  const syncSectionRef = useRef<View>(null);

  function revealSyncSection(): void {
    const content = scroller.contentRef.current;
    if (content) {
      syncSectionRef.current?.measureLayout(content, (_x, y) =>
        scroller.scrollViewProps.ref.current?.scrollTo({y}),
      );
    }
  }

  return (
    <ScrollView {...scroller.scrollViewProps} keyboardShouldPersistTaps="handled">
      <View ref={scroller.contentRef} collapsable={false} style={styles.content}>
        <View style={styles.notices}>
          {/* With the gap, this leaves a margin above the first notice and none without one. */}
          <View />
          <RejectedEditNotices editor={editor} />
          <ConflictNotices editor={editor} />
          <StatusNotices document={document} onOpenDocument={onOpenDocument} />
          <SyncErrorNotice document={document} onShowDetails={revealSyncSection} />
        </View>
        <FieldSections editor={editor} />
        <LineItemsSection editor={editor} />
        <TagsSection editor={editor} />
        <NotesSection editor={editor} />
        <AttachmentsSection document={document} onOpen={onOpenFile} />
        <View ref={syncSectionRef} collapsable={false}>
          <SyncSection key={document.id} editor={editor} />
        </View>
        <OriginSection document={document} onOpenOriginal={onOpenOriginal} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {...CONTENT_COLUMN, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 24},
  notices: {gap: 12},
});
