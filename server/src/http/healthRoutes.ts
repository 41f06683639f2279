import {sql} from 'drizzle-orm';
import {definePublicRoute} from './defineRoute.ts';

export const healthRoutes = [
  definePublicRoute({
    method: 'get',
    path: '/health',
    operationId: 'getHealth',
    summary: 'Check that the server and its database are reachable. Also answers HEAD.',
    async handler({context}) {
      await context.database.execute(sql`select 1`);
    },
  }),
];
