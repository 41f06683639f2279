import {useQuery} from '@tanstack/react-query';
import {useMemo} from 'react';
import {useWorkspace} from '../context/WorkspaceContext';
import {getDocumentsQueryKey} from '../services/api/documentsApi';
import {listDocumentValues} from '../services/cache/documentValues';
import type {DocumentValues} from '../types/documents';
import {useCachedDocuments} from './useCachedDocuments';
import {useWorkspaceCache} from './useWorkspaceCache';

/** Returns the vendors, tags and mailboxes of the visible documents, the most frequent first. */
export function useDocumentValues(): DocumentValues {
  const {documentsApi} = useWorkspaceCache();
  const {documents, isComplete, mailboxAddresses} = useCachedDocuments();
  const {data} = useQuery({
    queryKey: [...getDocumentsQueryKey(useWorkspace().id), 'values'],
    queryFn: documentsApi.listValues,
    enabled: !isComplete,
  });
  const serverValues = isComplete ? undefined : data;
  return useMemo(
    () => serverValues ?? listDocumentValues(documents, mailboxAddresses),
    [serverValues, documents, mailboxAddresses],
  );
}
