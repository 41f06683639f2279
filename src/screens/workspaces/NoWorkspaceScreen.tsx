import {useQuery} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {
  AppText,
  ErrorState,
  OfflineBanner,
  ScrollScreen,
  SkeletonList,
  TabHeader,
} from '../../components';
import {useServices} from '../../context/ServicesContext';
import {useSession} from '../../hooks/useSession';
import {SCREEN_MARGIN} from '../../theme';
import {InvitationList} from './InvitationList';
import {NoWorkspaceState} from './NoWorkspaceState';

function WorkspacesLoader(): ReactElement {
  const {session} = useServices();
  const {error, refetch} = useQuery({
    queryKey: ['workspaces'],
    queryFn: () => session.refreshWorkspaces().then(() => null),
  });
  return error ? (
    <ErrorState title="Couldn’t load your workspaces" error={error} onRetry={refetch} />
  ) : (
    <SkeletonList />
  );
}

/** Replaces a tab's screen while the account has no active workspace. */
export function NoWorkspaceScreen(): ReactElement {
  const {session} = useServices();
  const {workspaces, invitations} = useSession();
  const hasInvitations = invitations.length > 0;
  return (
    <>
      <TabHeader title="Slipstack" />
      <OfflineBanner message="You’re offline." />
      <ScrollScreen onRefresh={session.refreshWorkspaces} contentStyle={styles.content}>
        {hasInvitations && (
          <AppText role="heading" variant="heading">
            You’ve been invited
          </AppText>
        )}
        <InvitationList />
        {workspaces ? <NoWorkspaceState /> : <WorkspacesLoader />}
      </ScrollScreen>
    </>
  );
}

const styles = StyleSheet.create({content: {gap: 12, paddingTop: SCREEN_MARGIN}});
