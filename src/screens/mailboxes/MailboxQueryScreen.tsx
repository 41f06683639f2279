import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {EmptyState, ErrorState, OfflineBanner, ScrollScreen, SkeletonList} from '../../components';
import {useWorkspace} from '../../context/WorkspaceContext';
import {SCREEN_MARGIN} from '../../theme';

interface MailboxQueryScreenProps<Data> {
  query: UseQueryResult<Data>;
  children(data: Data): ReactNode;
}

/** The not-permitted, loading, error and offline states of a mailbox screen. */
export function MailboxQueryScreen<Data>({
  query,
  children,
}: MailboxQueryScreenProps<Data>): ReactElement {
  if (!useWorkspace().permissions.manageMailboxes) {
    return (
      <EmptyState
        icon="lock-outline"
        title="For owners and admins"
        message="Your role in this workspace doesn’t include mailboxes."
      />
    );
  }
  return (
    <>
      <OfflineBanner message="You’re offline. Mailboxes are still being checked." />
      <ScrollScreen onRefresh={query.refetch} contentStyle={styles.content}>
        {query.data !== undefined && children(query.data)}
        {query.isPending && <SkeletonList rowCount={3} />}
        {query.isLoadingError && (
          <ErrorState error={query.error} isRetrying={query.isFetching} onRetry={query.refetch} />
        )}
      </ScrollScreen>
    </>
  );
}

const styles = StyleSheet.create({content: {paddingTop: SCREEN_MARGIN}});
