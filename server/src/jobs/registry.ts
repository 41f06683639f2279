import {deleteExpiredCredentialsJob} from '../auth/jobs.ts';
import type {JobDefinition} from './defineJob.ts';

export const jobs: JobDefinition[] = [
  // Each job gets its queue from `npm run migrate`.
  deleteExpiredCredentialsJob,
];
