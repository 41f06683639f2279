import {defineJob} from '../jobs/defineJob.ts';

/** Deletes a media directory whose rows were deleted in the enqueuing transaction. */
export const deleteMediaDirectoryJob = defineJob<{mediaKey: string}>({
  name: 'delete-media-directory',
  retryLimit: 10,
  retryDelaySeconds: 60,
  timeoutSeconds: 3600,
  handler: ({context, payload}) => context.mediaStorage.deleteFiles(payload.mediaKey),
});
