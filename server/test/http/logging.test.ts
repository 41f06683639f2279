import {sql} from 'drizzle-orm';
import {describe, expect, it, vi} from 'vitest';
import {createUser} from '../support/factories.ts';
import {createCapturingLogger} from '../support/logs.ts';
import {useTestServer} from '../support/testServer.ts';

const {logger, lines} = createCapturingLogger();
const server = useTestServer({dependencies: {logger}});

describe('logs', () => {
  it('contain the path of a request without its token or query string', async () => {
    const user = await createUser(server);

    await user.api.get('/me').query({code: 'query-secret'});

    const line = await vi.waitUntil(() => lines.find(text => text.includes('"path":"/me"')));
    expect(line).not.toContain('query-secret');
    expect(line).not.toContain(user.token);
  });

  it('contain a failed statement without its parameters', async () => {
    const statement = sql`select ${'parameter-secret'} from missing_table`;

    await server.database.execute(statement).catch(error => logger.error({err: error}, 'Failed'));

    expect(lines.at(-1)).toContain('missing_table');
    expect(lines.at(-1)).not.toContain('parameter-secret');
  });
});
