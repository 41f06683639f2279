import {deleteExpiredCredentialsJob} from '../auth/jobs.ts';
import {sendInvitationMailJob} from '../memberships/invitationMail.ts';
import type {JobDefinition} from './defineJob.ts';

export const jobs: JobDefinition[] = [
  // Each job gets its queue from `npm run migrate`.
  deleteExpiredCredentialsJob,
  sendInvitationMailJob,
];
