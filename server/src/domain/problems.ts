/** The HTTP status of each problem code. Clients depend on the codes, so none may be renamed. */
export const PROBLEM_STATUSES = {
  malformed_request: 400,
  unauthenticated: 401,
  forbidden: 403,
  membership_revoked: 403,
  not_found: 404,
  conflict: 409,
  payload_too_large: 413,
  unsupported_media_type: 415,
  validation_failed: 422,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
  mail_unavailable: 503,

  // Sign-in
  code_incorrect: 400,
  code_expired: 400,
  code_attempts_exceeded: 400,
  email_rejected: 422,
  form_expired: 403,

  // Memberships
  already_member: 409,
  already_invited: 409,
  last_owner: 409,
  invitation_expired: 410,

  // Consent pages and mailboxes
  consent_expired: 400,
  provider_unavailable: 502,
  mailbox_connection_failed: 422,
  mailbox_not_connected: 409,
  backfill_running: 409,

  // Destinations
  destination_connection_failed: 422,
  no_destination: 409,
  document_not_ready: 409,
  already_sent: 409,

  // Uploads and attachments
  file_too_large: 413,
  unsupported_file: 415,
  too_many_pages: 422,
  too_many_attachments: 422,
  invalid_upload: 422,
} as const;

export type ProblemCode = keyof typeof PROBLEM_STATUSES;
