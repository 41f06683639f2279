import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useController, useForm} from 'react-hook-form';
import {z} from 'zod';
import {normalizeGrant, ROLES} from '../../../server/src/domain/policy';
import {AppText} from '../../components';
import {useServices} from '../../context/ServicesContext';
import {useToast} from '../../context/ToastContext';
import {useWorkspace} from '../../context/WorkspaceContext';
import type {Membership} from '../../services/team/createTeamService';
import {createGrantDraft, grantSchema} from './grant/grantForm';
import {GrantSheet} from './grant/GrantSheet';
import {getMemberName, getTeamErrorMessage} from './teamText';

const formSchema = z.object({grant: grantSchema});

interface ChangeAccessSheetProps {
  membership: Membership;
  isVisible: boolean;
  onClose(): void;
}

export function ChangeAccessSheet({
  membership,
  isVisible,
  onClose,
}: ChangeAccessSheetProps): ReactElement {
  const {team} = useServices();
  const {permissions} = useWorkspace();
  const showToast = useToast();
  // `values` follows the server, so a save never reverts an unseen change by another admin.
  const {control, handleSubmit, setError, formState} = useForm({
    resolver: zodResolver(formSchema),
    values: {grant: createGrantDraft(membership)},
  });
  const {field, fieldState} = useController({control, name: 'grant'});
  const name = getMemberName(membership);

  const saveAccess = handleSubmit(async ({grant}) => {
    try {
      await team.changeAccess(membership.id, normalizeGrant(grant));
      onClose();
      showToast(`Access changed for ${name}.`, {tone: 'success'});
    } catch (error) {
      setError('grant', {message: getTeamErrorMessage(error)});
    }
  });

  return (
    <GrantSheet
      isVisible={isVisible}
      title="Change access"
      roles={ROLES.filter(role => role !== 'owner' || permissions.manageOwners)}
      grant={field.value}
      userId={membership.userId}
      errorMessage={fieldState.error?.message}
      submitLabel="Save"
      isSubmitting={formState.isSubmitting}
      onChange={field.onChange}
      onSubmit={saveAccess}
      onClose={onClose}>
      <AppText variant="bodySmall" color="textSecondary">
        {name === membership.email ? name : `${name} · ${membership.email}`}
      </AppText>
    </GrantSheet>
  );
}
