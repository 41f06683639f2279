import {type ReactElement, useState} from 'react';
import {StyleSheet} from 'react-native';
import {AppText, CardGroup, ListRow, SectionHeader} from '../../../../components';
import {useIsOnline} from '../../../../hooks/useIsOnline';
import {NoDestinationNotice} from '../../../destinations/NoDestinationNotice';
import {useSendTargets} from '../../../destinations/useDestinations';
import type {DocumentEditor} from '../useDocumentEditor';
import {useHasUnsentChanges} from '../useHasUnsentChanges';
import {SyncRow} from './SyncRow';

/** Returns why the document cannot be sent now, or null when it can. */
function useSendRestriction({document, hasChanges}: DocumentEditor): string | null {
  const isOnline = useIsOnline();
  const hasUnsentChanges = useHasUnsentChanges(document.id);
  if (!isOnline) {
    return 'Sending is available when online.';
  }
  if (hasChanges || hasUnsentChanges) {
    return 'You can send it once your changes are saved.';
  }
  return document.permissions.canSend ? null : 'You can send it once its status is Ready.';
}

export function SyncSection({editor}: {editor: DocumentEditor}): ReactElement | null {
  const {document} = editor;
  const {data: targets, isError, refetch} = useSendTargets();
  const restriction = useSendRestriction(editor);
  // Failed rows come first. The order is fixed, so that no row moves after a retry.
  const [failedIds] = useState(() =>
    document.syncRecords.filter(({state}) => state === 'error').map(record => record.destinationId),
  );
  // The records come with the cached document, so they are also shown offline.
  const rows = [
    ...(targets ?? []),
    ...document.syncRecords
      .map(record => record.destination)
      .filter(({id}) => !targets?.some(target => target.id === id)),
  ].sort(
    (left, right) => Number(failedIds.includes(right.id)) - Number(failedIds.includes(left.id)),
  );
  const hasLoadError = isError && !targets && restriction === null;
  if (rows.length === 0 && document.status !== 'ready') {
    return null;
  }
  return (
    <>
      <SectionHeader title="Destinations" />
      {rows.length === 0 && targets && <NoDestinationNotice />}
      {(rows.length > 0 || hasLoadError) && (
        <CardGroup>
          {rows.map(target => (
            <SyncRow
              key={target.id}
              document={document}
              target={target}
              canSend={restriction === null}
            />
          ))}
          {hasLoadError && (
            <ListRow
              icon="refresh"
              title="Couldn’t load your destinations"
              subtitle="Tap to try again"
              hasChevron={false}
              onPress={refetch}
            />
          )}
        </CardGroup>
      )}
      {restriction && targets?.length !== 0 && (
        <AppText variant="caption" color="textSecondary" style={styles.restriction}>
          {restriction}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({restriction: {marginTop: 8, marginHorizontal: 4}});
