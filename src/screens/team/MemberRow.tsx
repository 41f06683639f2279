import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {ROLE_LABELS} from '../../../server/src/domain/roleLabels';
import {AppText, Avatar, StatusChip, Touchable} from '../../components';
import {useIsLargeText} from '../../hooks/useIsLargeText';
import type {Membership} from '../../services/team/createTeamService';
import type {ColorName} from '../../theme';
import {formatDate, toDateString} from '../../utils/formatDate';
import {describeScope, getMemberName, type MailboxAddresses} from './teamText';

const MAIL_ERROR_MESSAGES = {
  rejected: 'The email was rejected. Check the address.',
  undelivered: 'The email hasn’t gone out yet. Try resending it.',
};

function getInvitationStatus(membership: Membership): {text: string; color: ColorName} | null {
  const {invitationExpiresAt, invitationMailError, isExpired} = membership;
  if (!invitationExpiresAt) {
    return null;
  }
  const expiryDate = formatDate(toDateString(invitationExpiresAt), 'short');
  if (invitationMailError) {
    return {text: MAIL_ERROR_MESSAGES[invitationMailError], color: 'errorText'};
  }
  return isExpired
    ? {text: `Expired on ${expiryDate}. Resend to renew it.`, color: 'warningText'}
    : {text: `Expires on ${expiryDate}`, color: 'textSecondary'};
}

interface MemberRowProps {
  membership: Membership;
  mailboxAddresses: MailboxAddresses;
  isCaller: boolean;
  onPress?(): void;
}

export function MemberRow({
  membership,
  mailboxAddresses,
  isCaller,
  onPress,
}: MemberRowProps): ReactElement {
  const {role} = membership;
  const name = getMemberName(membership);
  const invitationStatus = getInvitationStatus(membership);
  const isLargeText = useIsLargeText();
  const roleChip = (
    <StatusChip label={ROLE_LABELS[role]} tone={role === 'owner' ? 'primary' : 'neutral'} />
  );
  // An address needs the whole width, so an invitation has its role on the last line.
  const content = (
    <>
      <Avatar name={name} />
      <View style={styles.texts}>
        <AppText weight="semiBold">{isCaller ? `${name} (you)` : name}</AppText>
        <AppText variant="caption" color="textSecondary">
          {invitationStatus ? 'Will see' : 'Sees'} {describeScope(membership, mailboxAddresses)}
        </AppText>
        {invitationStatus && (
          <View style={isLargeText ? styles.stack : styles.status}>
            <AppText
              variant="caption"
              weight="medium"
              color={invitationStatus.color}
              style={!isLargeText && styles.texts}>
              {invitationStatus.text}
            </AppText>
            {roleChip}
          </View>
        )}
        {!invitationStatus && isLargeText && <View style={styles.stack}>{roleChip}</View>}
      </View>
      {!invitationStatus && !isLargeText && roleChip}
    </>
  );
  return onPress ? (
    <Touchable testID="member-row" feedback="highlight" onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View testID="member-row" accessible style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 12, padding: 14},
  status: {flexDirection: 'row', alignItems: 'center', gap: 12, marginTop: 2},
  stack: {alignItems: 'flex-start', gap: 4, marginTop: 2},
  texts: {flex: 1, gap: 2},
});
