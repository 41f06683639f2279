import {and, eq} from 'drizzle-orm';
import {users, type UserRow} from '../auth/tables.ts';
import {runInTransaction, type Database} from '../db/database.ts';
import {INVITATION_VALIDITY_DAYS} from '../domain/policy.ts';
import {publishWorkspaceEvent} from '../events/publishEvent.ts';
import {defineJob} from '../jobs/defineJob.ts';
import {MailDeliveryError, type MailMessage} from '../mail/mailer.ts';
import {renderMailButton, renderMailLayout, renderMailParagraph} from '../mail/mailLayout.ts';
import {html} from '../web/html.ts';
import {workspaces} from '../workspaces/tables.ts';
import {describeInvitation} from '../domain/invitationText.ts';
import {memberships, type MembershipRow} from './tables.ts';

interface InvitationDetails {
  membership: MembershipRow;
  workspaceName: string;
  inviter: UserRow;
}

function createInvitationMail(
  {membership, workspaceName, inviter}: InvitationDetails,
  publicUrl: string,
): MailMessage {
  const url = `${publicUrl}/web/invitations/${membership.id}`;
  const paragraphs = [
    `${inviter.displayName} (${inviter.email}) has invited you to ${workspaceName} on Slipstack, where the team keeps its receipts and invoices.`,
    describeInvitation(membership.role, membership.visibility),
    `Sign in with ${membership.email} to accept, in the Slipstack app or on the web.`,
  ];
  const footer = `This invitation expires in ${INVITATION_VALIDITY_DAYS} days. If you weren’t expecting it, you can ignore this email.`;
  return {
    to: membership.email,
    replyTo: inviter.email,
    subject: `Join ${workspaceName} on Slipstack`,
    text: `${[...paragraphs, url, footer].join('\n\n')}\n`,
    html: renderMailLayout(
      `Join ${workspaceName}`,
      html`${paragraphs.map(renderMailParagraph)} ${renderMailButton('View invitation', url)}`,
      footer,
    ),
  };
}

async function recordMailResult(
  database: Database,
  {id, workspaceId, invitationMailError: previousError}: MembershipRow,
  invitationMailError: MembershipRow['invitationMailError'],
): Promise<void> {
  if (invitationMailError === previousError) {
    return;
  }
  await runInTransaction(database, async transaction => {
    await transaction.update(memberships).set({invitationMailError}).where(eq(memberships.id, id));
    await publishWorkspaceEvent(transaction, 'manageTeam', {type: 'members.changed', workspaceId});
  });
}

/** Sends nothing when the invitation has been accepted, declined or revoked in the meantime. */
export const sendInvitationMailJob = defineJob<{membershipId: string}>({
  name: 'send-invitation-mail',
  retryLimit: 10,
  retryDelaySeconds: 15,
  timeoutSeconds: 60,
  async handler({context: {config, database, logger, mailer}, payload}) {
    const [details] = await database
      .select({membership: memberships, workspaceName: workspaces.name, inviter: users})
      .from(memberships)
      .innerJoin(workspaces, eq(workspaces.id, memberships.workspaceId))
      .innerJoin(users, eq(users.id, memberships.invitedById))
      .where(and(eq(memberships.id, payload.membershipId), eq(memberships.status, 'invited')));
    if (!details) {
      return;
    }
    try {
      await mailer.sendMail(createInvitationMail(details, config.publicUrl));
    } catch (error) {
      const isRejected = error instanceof MailDeliveryError && error.isRecipientRejected;
      await recordMailResult(database, details.membership, isRejected ? 'rejected' : 'undelivered');
      if (!isRejected) {
        throw error;
      }
      logger.warn(payload, 'The SMTP server rejected the invited address');
      return;
    }
    await recordMailResult(database, details.membership, null);
  },
});
