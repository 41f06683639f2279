import {z} from 'zod';
import {hasFixedScope, ROLES, VISIBILITIES} from '../../../../server/src/domain/policy';
import type {AccessGrant} from '../../../services/team/createTeamService';

export const grantSchema = z
  .object({
    role: z.enum(ROLES),
    visibility: z.enum(VISIBILITIES),
    visibleMailboxIds: z.array(z.string()),
    visibleTags: z.array(z.string()),
  })
  .refine(
    ({role, visibility, visibleTags}) =>
      hasFixedScope(role) || visibility !== 'tags' || visibleTags.length > 0,
    'Choose at least one tag.',
  )
  .refine(
    ({role, visibility, visibleMailboxIds}) =>
      hasFixedScope(role) || visibility !== 'mailboxes' || visibleMailboxIds.length > 0,
    'Choose at least one mailbox.',
  );

/** For an owner or admin, the scope that a demotion would apply starts as the narrowest one. */
export function createGrantDraft(grant: AccessGrant): AccessGrant {
  const {role, visibility, visibleMailboxIds, visibleTags} = grant;
  return {
    role,
    visibility: hasFixedScope(role) ? 'own' : visibility,
    visibleMailboxIds,
    visibleTags,
  };
}
