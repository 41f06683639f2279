import {ROLE_LABELS} from '../../../server/src/domain/roleLabels';
import {getErrorMessage} from '../../services/api/getErrorMessage';
import type {AccessGrant, Membership} from '../../services/team/createTeamService';
import type {Role, Schemas} from '../../types/api';
import {formatCount} from '../../utils/formatCount';

export type MailboxAddresses = Partial<Record<string, string>>;

export const TEAM_OFFLINE_MESSAGE = 'You’re offline. Changes need a connection.';

export const ROLE_DESCRIPTIONS: Record<Role, string> = {
  owner: 'Manages everything, including other owners.',
  admin: 'Manages the team and its connections.',
  member: 'Scans, imports and reviews documents.',
  accountant: 'Reviews, exports and sends documents.',
};

const ERROR_MESSAGES = {
  already_member: 'This person is already in the team.',
  already_invited: 'This address already has an invitation. You can resend it from the list.',
  last_owner: 'A workspace needs an owner. Hand over ownership first.',
  not_found: 'This person is no longer in the team.',
  conflict: 'Only someone who has joined the team can become its owner.',
};

export function getTeamErrorMessage(error: unknown): string {
  return getErrorMessage(error, ERROR_MESSAGES);
}

export function getMemberName({displayName, email, status}: Membership): string {
  return (status === 'active' && displayName) || email;
}

/** Returns "a", "a or b" or "a, b or c". */
function joinAlternatives(values: string[]): string {
  const leadingText = values.slice(0, -1).join(', ');
  return [leadingText, ...values.slice(-1)].filter(Boolean).join(' or ');
}

function describeMailboxes(mailboxIds: string[], addresses: MailboxAddresses): string {
  const knownAddresses = mailboxIds.flatMap(id => addresses[id] ?? []);
  return knownAddresses.length === mailboxIds.length
    ? joinAlternatives(knownAddresses)
    : formatCount(mailboxIds.length, 'chosen mailbox', 'chosen mailboxes');
}

/** Completes "Sees …". `ownUploads` names the person's own uploads. */
export function describeScope(
  {visibility, visibleMailboxIds, visibleTags}: Omit<AccessGrant, 'role'>,
  addresses: MailboxAddresses,
  ownUploads = 'own uploads',
): string {
  if (visibility === 'all') {
    return 'all documents';
  }
  if (visibility === 'tags' && visibleTags.length > 0) {
    return `${ownUploads} and documents tagged ${joinAlternatives(visibleTags)}`;
  }
  if (visibility === 'mailboxes' && visibleMailboxIds.length > 0) {
    return `${ownUploads} and documents from ${describeMailboxes(visibleMailboxIds, addresses)}`;
  }
  return ownUploads;
}

export function describeGrant(grant: AccessGrant, addresses: MailboxAddresses): string {
  return `${ROLE_LABELS[grant.role]}, sees ${describeScope(grant, addresses)}`;
}

export function describeHistoryAction(entry: Schemas['AccessHistoryEntry']): string {
  const actor = entry.actorName ?? 'A former member';
  const member = entry.memberName ?? entry.memberEmail;
  return {
    invited: `${actor} invited ${entry.memberEmail}`,
    invitation_resent: `${actor} resent the invitation to ${entry.memberEmail}`,
    invitation_revoked: `${actor} revoked the invitation to ${entry.memberEmail}`,
    accepted: `${member} joined`,
    declined: `${entry.memberEmail} declined`,
    access_changed: `${actor} changed access for ${member}`,
    removed: `${actor} removed ${member}`,
    left: `${member} left`,
  }[entry.action];
}
