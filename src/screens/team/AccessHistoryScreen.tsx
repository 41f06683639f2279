import {useInfiniteQuery} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText, Button, CardGroup, EmptyState, Icon, QueryScreen} from '../../components';
import type {IconName} from '../../components/Icon';
import {useServices} from '../../context/ServicesContext';
import {useWorkspace} from '../../context/WorkspaceContext';
import {TEAM_QUERY_KEY} from '../../services/team/createTeamService';
import type {Schemas} from '../../types/api';
import {formatDateTime} from '../../utils/formatDate';
import {describeGrant, describeHistoryAction, type MailboxAddresses} from './teamText';
import {useMailboxAddresses} from './useTeam';

type HistoryEntry = Schemas['AccessHistoryEntry'];

const ACTION_ICONS: Record<HistoryEntry['action'], IconName> = {
  invited: 'email-plus-outline',
  invitation_resent: 'email-sync-outline',
  invitation_revoked: 'email-remove-outline',
  accepted: 'account-check-outline',
  declined: 'account-cancel-outline',
  access_changed: 'account-edit-outline',
  removed: 'account-remove-outline',
  left: 'exit-to-app',
};

function HistoryRow({
  entry,
  addresses,
}: {
  entry: HistoryEntry;
  addresses: MailboxAddresses;
}): ReactElement {
  const {action, grant, previousGrant} = entry;
  const detailLines = [
    action === 'invited' && describeGrant(grant, addresses),
    previousGrant && `Now: ${describeGrant(grant, addresses)}`,
    previousGrant && `Before: ${describeGrant(previousGrant, addresses)}`,
    formatDateTime(entry.createdAt),
  ];
  return (
    <View accessible style={styles.row}>
      <Icon name={ACTION_ICONS[action]} size={22} color="primaryText" />
      <View style={styles.texts}>
        <AppText variant="bodySmall" weight="medium">
          {describeHistoryAction(entry)}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {detailLines.filter(Boolean).join('\n')}
        </AppText>
      </View>
    </View>
  );
}

export function AccessHistoryScreen(): ReactElement {
  const {team} = useServices();
  const {id: workspaceId} = useWorkspace();
  const addresses = useMailboxAddresses();
  const query = useInfiniteQuery({
    queryKey: [...TEAM_QUERY_KEY, workspaceId, 'history'],
    queryFn: ({pageParam}) => team.listHistory(workspaceId, pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    select: data => data.pages.flatMap(page => page.items),
  });
  return (
    <QueryScreen query={query} offlineMessage="You’re offline. This history may be out of date.">
      {entries =>
        entries.length === 0 ? (
          <EmptyState
            icon="history"
            title="No changes yet"
            message="Invitations, changes of access and removals will be listed here."
          />
        ) : (
          <>
            <CardGroup>
              {entries.map(entry => (
                <HistoryRow key={entry.id} entry={entry} addresses={addresses} />
              ))}
            </CardGroup>
            {query.hasNextPage && (
              <Button
                title={
                  query.isFetchNextPageError ? 'Couldn’t load more. Retry' : 'Show earlier changes'
                }
                variant="text"
                isLoading={query.isFetchingNextPage}
                onPress={() => query.fetchNextPage()}
              />
            )}
          </>
        )
      }
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 12, paddingHorizontal: 14, paddingVertical: 12},
  texts: {flex: 1, gap: 2},
});
