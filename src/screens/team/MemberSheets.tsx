import {useMutation} from '@tanstack/react-query';
import {type ReactElement, useState} from 'react';
import {ActionSheet, ConfirmSheet} from '../../components';
import type {SheetAction} from '../../components/ActionSheet';
import {useServices} from '../../context/ServicesContext';
import {useToast} from '../../context/ToastContext';
import {useWorkspace} from '../../context/WorkspaceContext';
import type {Membership} from '../../services/team/createTeamService';
import {ChangeAccessSheet} from './ChangeAccessSheet';
import {getMemberName, getTeamErrorMessage} from './teamText';

type SheetName = 'actions' | 'access' | 'removal' | 'transfer';

interface MemberSheetsProps {
  membership: Membership;
  /** False closes the sheets: the person has left, or the caller may no longer manage them. */
  isManageable: boolean;
  onPreview(): void;
}

/** The actions on one member or invitation. It opens when it is mounted. */
export function MemberSheets({
  membership,
  isManageable,
  onPreview,
}: MemberSheetsProps): ReactElement {
  const {team} = useServices();
  const workspace = useWorkspace();
  const showToast = useToast();
  const [openSheetName, setOpenSheetName] = useState<SheetName | null>('actions');
  const name = getMemberName(membership);
  const isInvitation = membership.status === 'invited';

  function closeSheet(): void {
    setOpenSheetName(null);
  }

  function reportSuccess(message: string): void {
    closeSheet();
    showToast(message, {tone: 'success'});
  }

  function getSheetProps(sheetName: SheetName): {isVisible: boolean; onClose(): void} {
    return {isVisible: isManageable && openSheetName === sheetName, onClose: closeSheet};
  }

  const resend = useMutation({
    mutationFn: () => team.resendInvitation(membership.id),
    onSuccess: () => reportSuccess(`Invitation renewed for ${name}.`),
    onError: error => showToast(getTeamErrorMessage(error), {tone: 'error'}),
  });
  const removal = useMutation({
    mutationFn: () => team.removeMembership(membership.id),
    onSuccess: () => reportSuccess(isInvitation ? 'Invitation revoked.' : `${name} was removed.`),
  });
  const transfer = useMutation({
    mutationFn: () => team.transferOwnership(membership.id),
    onSuccess: () => reportSuccess(`${name} is now the owner, and you’re an admin.`),
  });

  const actions: Array<SheetAction | false> = [
    {
      title: 'Change role or access',
      icon: 'account-edit-outline',
      onPress: () => setOpenSheetName('access'),
    },
    {title: 'Show their documents', icon: 'eye-outline', onPress: onPreview},
    isInvitation && {
      title: 'Resend invitation',
      icon: 'email-sync-outline',
      onPress: () => resend.mutate(),
    },
    !isInvitation &&
      workspace.permissions.manageOwners && {
        title: 'Hand over ownership',
        icon: 'key-outline',
        onPress: () => setOpenSheetName('transfer'),
      },
    {
      title: isInvitation ? 'Revoke invitation' : 'Remove from team',
      icon: 'account-remove-outline',
      isDestructive: true,
      onPress: () => setOpenSheetName('removal'),
    },
  ];

  return (
    <>
      <ActionSheet
        {...getSheetProps('actions')}
        title={name}
        actions={actions.filter(action => action !== false)}
      />
      <ChangeAccessSheet {...getSheetProps('access')} membership={membership} />
      <ConfirmSheet
        {...getSheetProps('removal')}
        title={isInvitation ? 'Revoke this invitation?' : `Remove ${name}?`}
        message={
          isInvitation
            ? `${name} won’t be able to join ${workspace.name}. You can invite them again later.`
            : `They lose access to ${workspace.name} at once, and its documents leave their phone when it next connects. What they’ve added stays here.`
        }
        confirmLabel={isInvitation ? 'Revoke' : 'Remove'}
        isDestructive
        isLoading={removal.isPending}
        error={removal.error && getTeamErrorMessage(removal.error)}
        onConfirm={() => removal.mutate()}
      />
      <ConfirmSheet
        {...getSheetProps('transfer')}
        title={`Hand over to ${name}?`}
        message={`${membership.email} will own ${workspace.name} and see all its documents. You become an admin, and only an owner can undo this.`}
        confirmLabel="Hand over"
        isDestructive
        isLoading={transfer.isPending}
        error={transfer.error && getTeamErrorMessage(transfer.error)}
        onConfirm={() => transfer.mutate()}
      />
    </>
  );
}
