import {type ReactElement, useEffect, useEffectEvent} from 'react';
import {ScrollView, View} from 'react-native';
import {EmptyState, ErrorState, SkeletonList} from '../../../components';
import {useServices} from '../../../context/ServicesContext';
import {useToast} from '../../../context/ToastContext';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {CONTENT_COLUMN, makeStyles, SCREEN_MARGIN} from '../../../theme';
import {type DetailHost, DocumentEditorView} from './DocumentEditorView';
import {getDeletionKey} from './DocumentMenu';
import type {EditedDocument} from './useEditedDocument';

interface DocumentDetailViewProps {
  detail: EditedDocument;
  host: DetailHost;
  /** Called once the document is deleted or no longer visible. */
  onRemoved(): void;
}

/** A document, or the state that stands in for it. */
export function DocumentDetailView({
  detail,
  host,
  onRemoved,
}: DocumentDetailViewProps): ReactElement {
  const styles = useStyles();
  const {edits, queryClient} = useServices();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const {documentId, document, error, isRemoved} = detail;

  const closeView = useEffectEvent(() => {
    const isOwnDeletion = queryClient
      .getMutationCache()
      .findAll({mutationKey: getDeletionKey(documentId)})
      .some(deletion => deletion.state.status !== 'error');
    if (!isOwnDeletion) {
      showToast('That document was deleted, or you no longer have access to it.');
    }
    edits.drafts.discardDraft(documentId);
    onRemoved();
  });
  useEffect(() => {
    if (isRemoved) {
      closeView();
    }
  }, [isRemoved]);

  if (document) {
    return <DocumentEditorView key={document.id} document={document} host={host} />;
  }
  if (!error) {
    return (
      <View style={styles.fill}>
        <View style={styles.viewerPlaceholder} />
        <View style={styles.skeleton}>
          <SkeletonList rowCount={3} />
        </View>
      </View>
    );
  }
  return (
    <ScrollView style={styles.fill} contentContainerStyle={styles.message}>
      {isOnline ? (
        <ErrorState title="Couldn’t load this document" error={error} onRetry={detail.reload} />
      ) : (
        <EmptyState
          icon="cloud-off-outline"
          title="Available when online"
          message="This document isn’t on this device yet. It will open as soon as you’re back online."
        />
      )}
    </ScrollView>
  );
}

const useStyles = makeStyles(({colors}) => ({
  fill: {flex: 1, backgroundColor: colors.background},
  viewerPlaceholder: {height: '31%', backgroundColor: colors.viewer},
  skeleton: {...CONTENT_COLUMN, padding: SCREEN_MARGIN},
  message: {flexGrow: 1},
}));
