import {useAccount} from '../../context/AccountContext';
import {useWorkspace} from '../../context/WorkspaceContext';
import type {DocumentSummary} from '../../types/documents';

/** Returns a function that tells whether a document with these tags is hidden from the user. */
export function useIsHiddenByTags(): (
  document: Pick<DocumentSummary, 'uploaderId' | 'tags'>,
) => boolean {
  const {user} = useAccount();
  const {visibility, visibleTags} = useWorkspace();
  return ({uploaderId, tags}) =>
    visibility === 'tags' && uploaderId !== user.id && !tags.some(tag => visibleTags.includes(tag));
}
