import {deleteMediaDirectoryJob} from '../account/jobs.ts';
import {deleteExpiredCredentialsJob} from '../auth/jobs.ts';
import {revokeAccessJob} from '../destinations/revocation.ts';
import {scheduleSendsJob, sendDocumentsJob} from '../destinations/sending/jobs.ts';
import {cleanUpMediaJob} from '../documents/documentMedia.ts';
import {scheduleMailboxesJob, syncMailboxJob} from '../mailboxes/jobs.ts';
import {sendInvitationMailJob} from '../memberships/invitationMail.ts';
import {processDocumentJob, resumeProcessingJob} from '../processing/processingJob.ts';
import type {JobDefinition} from './defineJob.ts';

export const jobs: JobDefinition[] = [
  // Each job gets its queue from `npm run migrate`.
  deleteExpiredCredentialsJob,
  sendInvitationMailJob,
  processDocumentJob,
  resumeProcessingJob,
  cleanUpMediaJob,
  deleteMediaDirectoryJob,
  syncMailboxJob,
  scheduleMailboxesJob,
  sendDocumentsJob,
  scheduleSendsJob,
  revokeAccessJob,
];
