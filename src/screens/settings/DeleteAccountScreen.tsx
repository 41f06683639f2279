import {useIsFocused} from '@react-navigation/native';
import {useMutation, useQuery} from '@tanstack/react-query';
import {type ReactElement, useState} from 'react';
import {StyleSheet} from 'react-native';
import {
  AppText,
  Button,
  ConfirmSheet,
  ErrorState,
  Notice,
  ScrollScreen,
  SkeletonList,
} from '../../components';
import {useAccount} from '../../context/AccountContext';
import {useServices} from '../../context/ServicesContext';
import {getErrorMessage} from '../../services/api/getErrorMessage';
import {SCREEN_MARGIN} from '../../theme';
import {UnsentItemsNotice} from './UnsentItemsNotice';
import {WorkspaceOutcomeList} from './WorkspaceOutcomeList';

const CHANGED_MESSAGE = 'Your workspaces have changed. Check the list and try again.';
const DELETION_MESSAGES = {last_owner: CHANGED_MESSAGE, conflict: CHANGED_MESSAGE};

export function DeleteAccountScreen(): ReactElement {
  const {accountService} = useServices();
  const {key: accountKey, user} = useAccount();
  const [isConfirming, setIsConfirming] = useState(false);
  const {
    data: outcomes,
    error,
    refetch,
    isFetching,
  } = useQuery({
    queryKey: ['accountDeletion', accountKey],
    queryFn: () => accountService.listDeletionOutcomes(),
    // Refetches on the return from Team.
    enabled: useIsFocused(),
  });
  const deletion = useMutation({
    mutationFn: () => accountService.deleteAccount(accountKey, outcomes ?? []),
    onError() {
      setIsConfirming(false);
      refetch();
    },
  });

  if (!outcomes) {
    return (
      <ScrollScreen contentStyle={styles.content}>
        {error ? (
          <ErrorState error={error} isRetrying={isFetching} onRetry={refetch} />
        ) : (
          <SkeletonList rowCount={2} />
        )}
      </ScrollScreen>
    );
  }
  const isBlocked = outcomes.some(({outcome}) => outcome === 'blocked');
  const deletedNames = outcomes.filter(({outcome}) => outcome === 'deleted').map(({name}) => name);
  const documentsClause =
    deletedNames.length > 0 ? ` and every document in ${deletedNames.join(', ')}` : '';
  return (
    <ScrollScreen
      contentStyle={styles.content}
      onRefresh={refetch}
      footer={
        <Button
          title="Delete my account"
          variant="danger"
          isDisabled={isBlocked || isFetching}
          onPress={() => setIsConfirming(true)}
        />
      }>
      {deletion.error && (
        <Notice tone="error" message={getErrorMessage(deletion.error, DELETION_MESSAGES)} />
      )}
      {isBlocked && (
        <Notice
          tone="warning"
          title="Hand over first"
          message="A workspace with other members needs an owner. Open it below and make someone else an owner, or remove the other members."
        />
      )}
      <AppText>
        This permanently deletes the account {user.email} and your support chats, and signs you out
        on every device. Mailboxes and destinations lose the access that you gave them. Export the
        documents you need to keep first.
      </AppText>
      <UnsentItemsNotice title="These will be deleted too" />
      {outcomes.length > 0 && <WorkspaceOutcomeList outcomes={outcomes} />}
      <ConfirmSheet
        isVisible={isConfirming}
        title="Delete your account?"
        message={`Your account${documentsClause} will be deleted. This can’t be undone.`}
        confirmLabel="Delete for good"
        isDestructive
        isLoading={deletion.isPending}
        onConfirm={() => deletion.mutate()}
        onClose={() => setIsConfirming(false)}
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({content: {gap: 12, paddingTop: SCREEN_MARGIN}});
