import {beforeEach, expect, it, vi} from 'vitest';
import {MailDeliveryError} from '../../src/mail/mailer.ts';
import {sendInvitationMailJob} from '../../src/memberships/invitationMail.ts';
import {openEventStream} from '../support/eventStream.ts';
import {createEmailAddress, createOwner} from '../support/factories.ts';
import {useTestServer} from '../support/testServer.ts';

const sendMail = vi.fn();
const server = useTestServer({dependencies: {mailer: {sendMail}}});

beforeEach(() => void sendMail.mockReset());

async function createInvitation(smtpResponseCode: number) {
  const cause = {command: 'RCPT TO', responseCode: smtpResponseCode};
  sendMail.mockRejectedValueOnce(new MailDeliveryError(cause));
  const owner = await createOwner(server);
  const {workspaceId} = owner;
  const {body} = await owner.api
    .post('/invitations')
    .send({workspaceId, email: createEmailAddress(), role: 'member', visibility: 'own'});
  async function getMailError() {
    const response = await owner.api.get('/memberships').query({workspaceId});
    return response.body.items[1].invitationMailError;
  }
  return {owner, id: body.id, getMailError};
}

it('reports an address that the SMTP server rejects', async () => {
  const {getMailError} = await createInvitation(550);

  await server.runJobs();

  expect(await getMailError()).toBe('rejected');
});

it('notifies the inviter of the rejection', async () => {
  const {owner} = await createInvitation(550);
  const stream = await openEventStream(server, owner);

  await server.runJobs();

  expect(await stream.readEvents()).toContainEqual({
    type: 'members.changed',
    workspaceId: owner.workspaceId,
  });
});

it('clears the rejection on resend', async () => {
  const {owner, id, getMailError} = await createInvitation(550);
  await server.runJobs();

  await owner.api.post(`/invitations/${id}/resend`).expect(200);
  await server.runJobs();

  expect(await getMailError()).toBeNull();
});

it('reports a temporary failure until a retry succeeds', async () => {
  const {id, getMailError} = await createInvitation(451);
  await server.runJobs();
  expect(await getMailError()).toBe('undelivered');

  await sendInvitationMailJob.handler({
    context: server.context,
    payload: {membershipId: id},
    isLastAttempt: false,
    signal: new AbortController().signal,
  });

  expect(await getMailError()).toBeNull();
});
