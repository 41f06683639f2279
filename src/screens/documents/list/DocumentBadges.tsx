import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {DocumentStatusChip, Icon, StatusChip} from '../../../components';
import type {ListedDocument} from '../../../types/documents';
import {PENDING_EDIT_LABEL, SYNC_ERROR_LABEL} from './documentText';

interface DocumentBadgesProps {
  document: ListedDocument;
  /** `table` starts with the status, so that it lines up in its column, and omits Paid. */
  layout: 'card' | 'table';
}

export function DocumentBadges({document, layout}: DocumentBadgesProps): ReactElement {
  return (
    <View style={[styles.badges, layout === 'table' && styles.reversed]}>
      {document.hasPendingEdit && (
        <Icon
          name="cloud-upload-outline"
          size={18}
          color="textSecondary"
          label={PENDING_EDIT_LABEL}
        />
      )}
      {document.hasSyncError && (
        <Icon name="sync-alert" size={18} color="errorText" label={SYNC_ERROR_LABEL} />
      )}
      {document.isPaid && layout === 'card' && <StatusChip label="Paid" tone="primary" />}
      <DocumentStatusChip status={document.status} />
    </View>
  );
}

const styles = StyleSheet.create({
  badges: {flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6},
  reversed: {flexDirection: 'row-reverse', justifyContent: 'flex-end'},
});
