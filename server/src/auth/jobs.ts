import {lt} from 'drizzle-orm';
import {rateLimits} from '../http/tables.ts';
import {defineJob} from '../jobs/defineJob.ts';
import {sessions, signInCodes} from './tables.ts';

export const deleteExpiredCredentialsJob = defineJob({
  name: 'delete-expired-credentials',
  cron: '17 * * * *',
  retryLimit: 0,
  retryDelaySeconds: 0,
  timeoutSeconds: 300,
  async handler({context: {database}}) {
    const now = new Date();
    await database.delete(sessions).where(lt(sessions.expiresAt, now));
    await database.delete(signInCodes).where(lt(signInCodes.expiresAt, now));
    await database.delete(rateLimits).where(lt(rateLimits.expire, now.getTime()));
  },
});
