import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText, Button, DocumentStatusChip, StatusChip} from '../../../components';
import {useToast} from '../../../context/ToastContext';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {CONTENT_COLUMN, SCREEN_MARGIN} from '../../../theme';
import type {DocumentEditor} from './useDocumentEditor';
import {useHasUnsentChanges} from './useHasUnsentChanges';
import {useNextToReview} from './useNextToReview';
import {useRunAction} from './useRunAction';

interface SaveFooterProps {
  editor: DocumentEditor;
  onSave(): Promise<boolean>;
  onReviewNext(documentId: string): void;
}

/** The main action, or the document's status when there is nothing to save or review. */
export function SaveFooter({editor, onSave, onReviewNext}: SaveFooterProps): ReactElement {
  const showToast = useToast();
  const runAction = useRunAction();
  const isOnline = useIsOnline();
  const {document, hasChanges} = editor;
  const hasUnsentChanges = useHasUnsentChanges(document.id);
  const {remainingCount, findNextId} = useNextToReview(document.id);
  const [wasInReview] = useState(document.status === 'needs_review');
  const hasNext = (wasInReview || document.status === 'needs_review') && remainingCount > 0;
  const progressText = hasNext ? `${remainingCount} more to review` : null;
  const caption = isOnline ? progressText : 'Offline. Changes are kept on this device.';

  async function saveAndStay(): Promise<void> {
    if (await onSave()) {
      const isLastReview =
        document.status === 'needs_review' && editor.preview.status !== 'needs_review';
      showToast(isLastReview ? 'Saved. Nothing left to review.' : 'Saved', {tone: 'success'});
    }
  }

  async function saveAndReviewNext(): Promise<void> {
    if (!(await onSave())) {
      return;
    }
    const nextId = await findNextId();
    const result = hasChanges ? 'Saved. ' : '';
    if (!nextId) {
      showToast(`${result}The other documents are available when online.`);
      return;
    }
    // A finished review shows no toast, which would cover the next document's fields.
    if (editor.preview.status === 'needs_review') {
      showToast(`${result}That one still needs review.`);
    }
    onReviewNext(nextId);
  }

  function renderAction(): ReactElement {
    if (hasNext) {
      return <Button title="Save and review next" onPress={() => runAction(saveAndReviewNext())} />;
    }
    if (hasChanges) {
      return <Button title="Save" onPress={() => runAction(saveAndStay())} />;
    }
    return (
      <View style={styles.status}>
        <DocumentStatusChip status={document.status} />
        {document.isPaid && <StatusChip label="Paid" tone="primary" />}
        <AppText variant="caption" color="textSecondary" align="right" style={styles.hint}>
          {hasUnsentChanges ? 'Waiting to send' : 'Tap a field to edit it'}
        </AppText>
      </View>
    );
  }

  return (
    <View style={styles.footer}>
      {caption && (
        <AppText aria-live="polite" variant="caption" color="textSecondary" align="center">
          {caption}
        </AppText>
      )}
      {renderAction()}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {...CONTENT_COLUMN, gap: 6, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 10},
  status: {minHeight: 26, flexDirection: 'row', alignItems: 'center', gap: 6},
  hint: {flex: 1},
});
