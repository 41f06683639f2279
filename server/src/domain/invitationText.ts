import type {Role, Visibility} from './policy.ts';

/** Each completes "You’ll see …". */
export const VISIBILITY_PHRASES: Record<Visibility, string> = {
  all: 'all documents',
  own: 'the documents you add',
  mailboxes: 'documents from chosen mailboxes and those you add',
  tags: 'documents with chosen tags and those you add',
};

export function describeInvitation(role: Role, visibility: Visibility): string {
  const article = role === 'member' ? 'a' : 'an';
  return `You’ll join as ${article} ${role} and see ${VISIBILITY_PHRASES[visibility]}.`;
}
