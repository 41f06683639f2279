import {type ReactElement, useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {DocumentDetailView} from './DocumentDetailView';
import {useEditedDocument} from './useEditedDocument';
import {ViewerButton} from './viewer/ViewerControls';

interface DocumentDetailPaneProps {
  /** After a change, the pane asks about unsaved changes before it shows the new document. */
  documentId: string;
  /** Asks for another document, for none (null), or for the previous one on "Keep editing". */
  onSelectDocument(documentId: string | null): void;
}

/** The detail beside the tablet's table. */
export function DocumentDetailPane({
  documentId,
  onSelectDocument,
}: DocumentDetailPaneProps): ReactElement {
  const [shownId, setShownId] = useState(documentId);
  const [isClosing, setIsClosing] = useState(false);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const detail = useEditedDocument(shownId);
  const {hasUnsavedChanges} = detail;
  if (shownId !== documentId && !hasUnsavedChanges) {
    setShownId(documentId);
  }

  useEffect(() => {
    if (isClosing && !hasUnsavedChanges) {
      setIsClosing(false);
      onSelectDocument(null);
    }
  }, [isClosing, hasUnsavedChanges, onSelectDocument]);

  return (
    <View testID="detail-pane" style={styles.pane}>
      <DocumentDetailView
        detail={detail}
        onRemoved={() => setIsClosing(true)}
        host={{
          bottomInset: 0,
          isMenuVisible,
          isAskingToSave: hasUnsavedChanges && (isClosing || shownId !== documentId),
          onCloseMenu: () => setIsMenuVisible(false),
          onKeepEditing() {
            setIsClosing(false);
            onSelectDocument(shownId);
          },
          onOpenDocument: onSelectDocument,
          onReviewNext: onSelectDocument,
        }}
      />
      <View style={styles.buttons}>
        <ViewerButton icon="close" label="Close document" onPress={() => setIsClosing(true)} />
        {detail.document && (
          <ViewerButton
            icon="dots-vertical"
            label="More actions"
            onPress={() => setIsMenuVisible(true)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: {flex: 1},
  buttons: {position: 'absolute', top: 2, left: 4},
});
