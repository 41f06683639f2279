import {type ReactElement, useEffect, useState} from 'react';
import {View} from 'react-native';
import {AppText, IconButton} from '../../../components';
import {useBackButton} from '../../../hooks/useBackButton';
import {makeStyles, SCREEN_MARGIN} from '../../../theme';
import {getDocumentTitle} from '../list/documentText';
import {DocumentDetailView} from './DocumentDetailView';
import {useEditedDocument} from './useEditedDocument';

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
  const styles = useStyles();
  const [shownId, setShownId] = useState(documentId);
  const [isClosing, setIsClosing] = useState(false);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const detail = useEditedDocument(shownId);
  const {document, hasUnsavedChanges} = detail;
  if (shownId !== documentId && !hasUnsavedChanges) {
    setShownId(documentId);
  }

  useBackButton(() => setIsClosing(true));
  useEffect(() => {
    if (isClosing && !hasUnsavedChanges) {
      setIsClosing(false);
      onSelectDocument(null);
    }
  }, [isClosing, hasUnsavedChanges, onSelectDocument]);

  return (
    <View testID="detail-pane" style={styles.pane}>
      <View style={styles.header}>
        <AppText role="heading" variant="bodyStrong" numberOfLines={1} style={styles.title}>
          {document ? getDocumentTitle(document) : 'Document'}
        </AppText>
        {document && (
          <IconButton
            icon="dots-vertical"
            label="More actions"
            onPress={() => setIsMenuVisible(true)}
          />
        )}
        <IconButton icon="close" label="Close document" onPress={() => setIsClosing(true)} />
      </View>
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
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  pane: {flex: 1},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SCREEN_MARGIN,
    paddingRight: 4,
    backgroundColor: colors.card,
  },
  title: {flex: 1},
}));
