import type {ReactElement} from 'react';
import {ActivityIndicator, View} from 'react-native';
import {KeyboardAvoidingContainer} from '../../../components';
import {useServices} from '../../../context/ServicesContext';
import {makeStyles, useColors} from '../../../theme';
import type {DocumentDetail} from '../../../types/documents';
import {useLayoutSize} from '../../../hooks/useLayoutSize';
import {DocumentForm} from './DocumentForm';
import {DocumentMenu} from './DocumentMenu';
import {SaveFooter} from './SaveFooter';
import {UnsavedChangesSheet} from './UnsavedChangesSheet';
import {useDocumentEditor} from './useDocumentEditor';
import {listOriginals, useFileOpener} from './useFileOpener';
import {useSaveDraft} from './useSaveDraft';
import {FileViewer} from './viewer/FileViewer';
import {PageViewer} from './viewer/PageViewer';

/** From this width, the page stands beside the form. */
const SIDE_BY_SIDE_WIDTH = 700;

/** What the screen and the tablet's pane each provide to the view. */
export interface DetailHost {
  /** The safe area below the view. */
  bottomInset: number;
  isMenuVisible: boolean;
  /** True while the user is trying to leave with unsaved changes. */
  isAskingToSave: boolean;
  onCloseMenu(): void;
  onKeepEditing(): void;
  /** Follows a link to a related document. */
  onOpenDocument(documentId: string): void;
  /** Replaces this document. */
  onReviewNext(documentId: string): void;
}

interface DocumentEditorViewProps {
  document: DocumentDetail;
  host: DetailHost;
}

export function DocumentEditorView({document, host}: DocumentEditorViewProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const {drafts} = useServices().edits;
  const editor = useDocumentEditor(document);
  const saveDraft = useSaveDraft(editor);
  const fileOpener = useFileOpener();
  const {size, onLayout} = useLayoutSize();
  const isSideBySide = (size?.width ?? 0) >= SIDE_BY_SIDE_WIDTH;
  const originals = listOriginals(document);

  function openOriginal(): void {
    if (originals[0]) {
      fileOpener.openFile(originals[0]);
    }
  }

  return (
    <KeyboardAvoidingContainer coveredInset={host.bottomInset}>
      <View onLayout={onLayout} style={[styles.layout, isSideBySide && styles.sideBySide]}>
        <View style={isSideBySide ? styles.viewerColumn : styles.viewerRow}>
          <PageViewer
            document={document}
            region={editor.activeRegion}
            onOpenOriginal={openOriginal}
          />
        </View>
        <View style={isSideBySide ? styles.formColumn : styles.formRow}>
          <DocumentForm
            editor={editor}
            onOpenDocument={host.onOpenDocument}
            onOpenFile={fileOpener.openFile}
            onOpenOriginal={openOriginal}
          />
          <View style={[styles.footer, {paddingBottom: host.bottomInset}]}>
            <SaveFooter editor={editor} onSave={saveDraft} onReviewNext={host.onReviewNext} />
          </View>
        </View>
        {fileOpener.isLoading && (
          <View style={styles.progress}>
            <ActivityIndicator
              accessible
              accessibilityLabel="Loading the file"
              size="large"
              color={colors.onPrimary}
            />
          </View>
        )}
      </View>
      <DocumentMenu
        document={document}
        isVisible={host.isMenuVisible}
        onClose={host.onCloseMenu}
        onShare={() => fileOpener.shareFiles(originals)}
        onOpenOriginal={openOriginal}
      />
      <UnsavedChangesSheet
        isVisible={host.isAskingToSave}
        onSave={saveDraft}
        onDiscard={() => drafts.discardDraft(document.id)}
        onKeepEditing={host.onKeepEditing}
      />
      {fileOpener.viewedFile && (
        <FileViewer file={fileOpener.viewedFile} onClose={fileOpener.closeViewer} />
      )}
    </KeyboardAvoidingContainer>
  );
}

const useStyles = makeStyles(({colors}) => ({
  layout: {flex: 1, backgroundColor: colors.background},
  sideBySide: {flexDirection: 'row'},
  viewerRow: {flex: 31, borderBottomWidth: 1, borderBottomColor: colors.border},
  formRow: {flex: 69},
  viewerColumn: {flex: 1},
  formColumn: {width: 400},
  footer: {borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.card},
  progress: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.scrim,
  },
}));
