import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button, Notice} from '../../../components';
import type {DocumentList} from '../../../hooks/useDocumentList';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {getErrorMessage} from '../../../services/api/getErrorMessage';
import {SCREEN_MARGIN} from '../../../theme';
import {UnfinishedScanNotice} from '../../capture/UnfinishedScanNotice';
import {RejectedChangesNotice} from '../detail/RejectedChangesNotice';

interface ListNoticesProps {
  list: DocumentList;
  onOpenDocument(documentId: string): void;
}

export function ListNotices({list, onOpenDocument}: ListNoticesProps): ReactElement {
  const isOnline = useIsOnline();
  return (
    <>
      <RejectedChangesNotice onOpenDocument={onOpenDocument} />
      <View style={styles.notices}>
        <UnfinishedScanNotice />
        {list.isPartial && (
          <Notice
            icon="cloud-off-outline"
            message="Showing the documents saved on this device. The rest are available when online."
            style={styles.notice}
          />
        )}
        {isOnline && Boolean(list.syncError) && (
          <Notice
            tone="warning"
            title="This list may be out of date"
            message={getErrorMessage(list.syncError)}
            style={styles.notice}>
            <Button title="Retry" size="small" variant="outline" onPress={list.refreshList} />
          </Notice>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  notices: {paddingHorizontal: SCREEN_MARGIN},
  notice: {marginTop: 12},
});
