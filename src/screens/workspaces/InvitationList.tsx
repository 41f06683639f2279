import {useMutation} from '@tanstack/react-query';
import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {describeInvitation} from '../../../server/src/domain/invitationText';
import {AppText, Avatar, Button, CardGroup, ConfirmSheet, Notice} from '../../components';
import {useServices} from '../../context/ServicesContext';
import {useToast} from '../../context/ToastContext';
import {useSession} from '../../hooks/useSession';
import {getErrorMessage} from '../../services/api/getErrorMessage';
import type {PendingInvitation} from '../../types/api';
import {formatDate, toDateString} from '../../utils/formatDate';

const ERROR_MESSAGES = {
  not_found: 'That invitation has been withdrawn.',
  invitation_expired: 'That invitation has expired.',
  already_member: 'You’ve already joined that workspace.',
};

interface InvitationCardProps {
  invitation: PendingInvitation;
  isAccepting: boolean;
  onAccept(): void;
  onDecline(): void;
}

function InvitationCard({
  invitation,
  isAccepting,
  onAccept,
  onDecline,
}: InvitationCardProps): ReactElement {
  const {workspaceName, invitedByName, role, visibility, isExpired} = invitation;
  const expiryDate = formatDate(toDateString(invitation.expiresAt), 'short');
  return (
    <CardGroup isOutlined>
      <View role="group" aria-label={`Invitation to ${workspaceName}`} style={styles.card}>
        <View style={styles.row}>
          <Avatar name={workspaceName} />
          <View style={styles.fill}>
            <AppText weight="semiBold">{workspaceName}</AppText>
            <AppText variant="caption" color="textSecondary">
              {invitedByName ? `Invited by ${invitedByName}` : 'You’re invited'}
            </AppText>
          </View>
        </View>
        <AppText variant="bodySmall" color={isExpired ? 'warningText' : 'text'}>
          {isExpired
            ? `This invitation expired on ${expiryDate}. Ask ${invitedByName ?? 'the team'} to send it again.`
            : `${describeInvitation(role, visibility)} Accept by ${expiryDate}.`}
        </AppText>
        <View style={styles.row}>
          <Button
            title="Decline"
            variant="outline"
            size="small"
            isDisabled={isAccepting}
            onPress={onDecline}
            style={styles.fill}
          />
          {!isExpired && (
            <Button
              title="Accept"
              size="small"
              isLoading={isAccepting}
              onPress={onAccept}
              style={styles.fill}
            />
          )}
        </View>
      </View>
    </CardGroup>
  );
}

/** The account's invitations, each with Accept and Decline. Accepting opens the workspace. */
export function InvitationList({onAccepted}: {onAccepted?(): void}): ReactElement {
  const {team} = useServices();
  const {invitations} = useSession();
  const showToast = useToast();
  const [declinedInvitation, setDeclinedInvitation] = useState<PendingInvitation | null>(null);
  const [isConfirming, setIsConfirming] = useState(false);
  const acceptance = useMutation({
    mutationFn: ({id}: PendingInvitation) => team.acceptInvitation(id),
    onSuccess(_, {workspaceName}) {
      onAccepted?.();
      showToast(`You’ve joined ${workspaceName}.`, {tone: 'success'});
    },
  });
  const refusal = useMutation({
    mutationFn: team.declineInvitation,
    onSuccess: () => setIsConfirming(false),
  });

  function confirmRefusal(invitation: PendingInvitation): void {
    acceptance.reset();
    refusal.reset();
    setDeclinedInvitation(invitation);
    setIsConfirming(true);
  }

  return (
    <>
      {invitations.map(invitation => (
        <InvitationCard
          key={invitation.id}
          invitation={invitation}
          isAccepting={acceptance.isPending && acceptance.variables.id === invitation.id}
          onAccept={() => acceptance.mutate(invitation)}
          onDecline={() => confirmRefusal(invitation)}
        />
      ))}
      {acceptance.isError && (
        <Notice tone="error" message={getErrorMessage(acceptance.error, ERROR_MESSAGES)} />
      )}
      {declinedInvitation && (
        <ConfirmSheet
          isVisible={isConfirming}
          title="Decline this invitation?"
          message={`You’d need a new one to join ${declinedInvitation.workspaceName}.`}
          confirmLabel="Decline invitation"
          isDestructive
          isLoading={refusal.isPending}
          error={refusal.error && getErrorMessage(refusal.error, ERROR_MESSAGES)}
          onConfirm={() => refusal.mutate(declinedInvitation.id)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: {gap: 12, padding: 14},
  row: {flexDirection: 'row', alignItems: 'center', gap: 12},
  fill: {flex: 1},
});
