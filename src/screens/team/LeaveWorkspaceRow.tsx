import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {type ReactElement, useState} from 'react';
import {ConfirmSheet, ListRow, Notice} from '../../components';
import {useServices} from '../../context/ServicesContext';
import {useToast} from '../../context/ToastContext';
import {useWorkspace} from '../../context/WorkspaceContext';
import {formatCount} from '../../utils/formatCount';
import {getTeamErrorMessage} from './teamText';
import {useMemberships, useUnsentUploadCount} from './useTeam';

interface LeaveWorkspaceSheetProps {
  isVisible: boolean;
  onClose(): void;
}

function LeaveWorkspaceSheet({isVisible, onClose}: LeaveWorkspaceSheetProps): ReactElement {
  const {team} = useServices();
  const {id, name, membershipId, role} = useWorkspace();
  const navigation = useNavigation();
  const showToast = useToast();
  const unsentCount = useUnsentUploadCount(id);
  const owners = useMemberships(isVisible && role === 'owner').data?.items.filter(
    membership => membership.role === 'owner' && membership.status === 'active',
  );
  const {mutate, reset, isPending, error} = useMutation({
    mutationFn: () => team.leaveWorkspace(id, membershipId),
    onSuccess: () => showToast(`You’ve left ${name}.`),
  });

  if (role === 'owner' && owners?.length === 1) {
    return (
      <ConfirmSheet
        isVisible={isVisible}
        title="Hand over ownership first"
        message={`You’re the only owner of ${name}. Make someone in the team its owner, and then you can leave.`}
        confirmLabel="Open Team"
        onConfirm={() => {
          onClose();
          navigation.navigate('Team');
        }}
        onClose={onClose}
      />
    );
  }
  return (
    <ConfirmSheet
      isVisible={isVisible}
      title={`Leave ${name}?`}
      message="Its documents will be removed from this phone, and you’ll need a new invitation to come back. What you’ve added stays with the team."
      confirmLabel="Leave"
      isDestructive
      isLoading={isPending}
      error={error && getTeamErrorMessage(error)}
      onConfirm={() => mutate()}
      onClose={onClose}
      onClosed={reset}>
      {unsentCount > 0 && (
        <Notice
          tone="warning"
          message={`${formatCount(unsentCount, 'unsent upload')} won’t reach this workspace, but will stay in Uploads.`}
        />
      )}
    </ConfirmSheet>
  );
}

/** Give it the workspace's id as `key`, so that an open confirmation never applies to the next one. */
export function LeaveWorkspaceRow(): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow
        icon="exit-to-app"
        title="Leave workspace"
        isDestructive
        onPress={() => setIsConfirming(true)}
      />
      <LeaveWorkspaceSheet isVisible={isConfirming} onClose={() => setIsConfirming(false)} />
    </>
  );
}
