import fc from 'fast-check';
import {describe, expect, it} from 'vitest';
import {createOwner, createUser} from '../support/factories.ts';
import {useTestServer} from '../support/testServer.ts';

const server = useTestServer();

describe('problem responses', () => {
  it('uses the RFC 9457 media type and members', async () => {
    const response = await server.api.get('/unknown');

    expect(response.type).toBe('application/problem+json');
    expect(response.body).toMatchObject({title: 'Not Found', status: 404, code: 'not_found'});
  });

  it.each([
    ['malformed JSON', 'application/json', '{"name":', 'malformed_request'],
    ['an array', 'application/json', '[]', 'validation_failed'],
    ['an empty body', 'application/json', '', 'validation_failed'],
    ['an unpaired surrogate', 'application/json', '{"displayName":"\\ud800"}', 'validation_failed'],
    ['an oversized body', 'application/json', `"${'x'.repeat(2 ** 20)}"`, 'payload_too_large'],
    ['an unknown charset', 'application/json; charset=x', '{}', 'unsupported_media_type'],
    ['plain text', 'text/plain', 'name', 'unsupported_media_type'],
  ])('rejects %s', async (_, contentType, body, expectedCode) => {
    const user = await createUser(server);

    const response = await user.api.patch('/me').set('Content-Type', contentType).send(body);

    expect(response.body.code).toBe(expectedCode);
  });

  it.each([
    ['/memberships/not-a-uuid', 404],
    ['/memberships/%00', 404],
    ['/memberships/%E0%A4%A', 400],
  ])('answers DELETE %s with %i', async (path, expectedStatus) => {
    const user = await createUser(server);

    expect((await user.api.delete(path)).status).toBe(expectedStatus);
  });

  it('never answers an arbitrary invitation with a server error', async () => {
    const {api, workspaceId} = await createOwner(server);
    const text = fc.string({unit: fc.constantFrom('a', '\0', '\ud800', "'", '"', '\\', '{', ',')});
    const invitation = fc.record({
      email: fc.oneof(fc.emailAddress(), text),
      role: fc.constantFrom('member', 'accountant', 'unknown'),
      visibility: fc.constantFrom('tags', 'mailboxes'),
      visibleTags: fc.oneof(fc.array(text), fc.jsonValue()),
      visibleMailboxIds: fc.array(fc.uuid(), {maxLength: 1}),
    });

    await fc.assert(
      fc.asyncProperty(invitation, async values => {
        const {status} = await api.post('/invitations').send({workspaceId, ...values});
        expect([201, 422]).toContain(status);
      }),
      {seed: 1, numRuns: 80},
    );
  });
});
