import {zodResolver} from '@hookform/resolvers/zod';
import {type ReactElement, useEffect} from 'react';
import {useController, useForm, useWatch} from 'react-hook-form';
import {z} from 'zod';
import {MINIMAL_GRANT, normalizeGrant} from '../../../server/src/domain/policy';
import {FormTextField} from '../../components';
import {useServices} from '../../context/ServicesContext';
import {useToast} from '../../context/ToastContext';
import {useWorkspace} from '../../context/WorkspaceContext';
import {hasErrorCode} from '../../services/api/ApiError';
import type {Schemas} from '../../types/api';
import {emailSchema} from '../../utils/emailSchema';
import {grantSchema} from './grant/grantForm';
import {GrantSheet} from './grant/GrantSheet';
import {getTeamErrorMessage} from './teamText';

const INVITABLE_ROLES = ['admin', 'member', 'accountant'] as const;

const formSchema = z.object({email: emailSchema, grant: grantSchema});

interface InviteSheetProps {
  formerMembers: Schemas['MembershipList']['formerMembers'];
  isVisible: boolean;
  onClose(): void;
}

/** Keeps its values when it is closed, until the invitation is sent. */
export function InviteSheet({formerMembers, isVisible, onClose}: InviteSheetProps): ReactElement {
  const {team} = useServices();
  const {id: workspaceId} = useWorkspace();
  const showToast = useToast();
  const {control, handleSubmit, setError, reset, formState} = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {email: '', grant: MINIMAL_GRANT},
  });
  const {field, fieldState} = useController({control, name: 'grant'});
  const typedEmail = emailSchema.safeParse(useWatch({control, name: 'email'})).data;

  useEffect(() => {
    if (formState.isSubmitSuccessful) {
      reset();
    }
  }, [formState.isSubmitSuccessful, reset]);

  const sendInvitation = handleSubmit(async ({email, grant}) => {
    try {
      await team.inviteMember(workspaceId, email, normalizeGrant(grant));
      onClose();
      showToast(`You’ve invited ${email}.`, {tone: 'success'});
    } catch (error) {
      const isAddressError = hasErrorCode(error, 'already_member', 'already_invited');
      const message = getTeamErrorMessage(error);
      setError(isAddressError ? 'email' : 'grant', {message}, {shouldFocus: isAddressError});
    }
  });

  return (
    <GrantSheet
      isVisible={isVisible}
      title="Invite someone"
      roles={INVITABLE_ROLES}
      grant={field.value}
      userId={formerMembers.find(({email}) => email === typedEmail)?.userId ?? null}
      errorMessage={fieldState.error?.message}
      submitLabel="Send invitation"
      isSubmitting={formState.isSubmitting}
      onChange={field.onChange}
      onSubmit={sendInvitation}
      onClose={onClose}>
      <FormTextField
        control={control}
        name="email"
        label="Their email address"
        isLabelHidden
        placeholder="Their email address"
        inputMode="email"
        autoComplete="off"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
      />
    </GrantSheet>
  );
}
