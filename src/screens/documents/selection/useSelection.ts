import {useCallback, useMemo, useState} from 'react';
import {useBackButton} from '../../../hooks/useBackButton';
import type {ListedDocument} from '../../../types/documents';

export interface Selection {
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  /** The selected documents that are still listed. Actions apply to these only. */
  selectedDocuments: ListedDocument[];
  /** Enters selection mode with exactly `documentIds`. */
  selectDocuments(documentIds: string[]): void;
  toggleDocument(documentId: string): void;
  endSelection(): void;
}

export function useSelection(documents: ListedDocument[]): Selection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const selectedDocuments = useMemo(
    () => (selectedIds ? documents.filter(({id}) => selectedIds.has(id)) : []),
    [documents, selectedIds],
  );
  const toggleDocument = useCallback((documentId: string) => {
    setSelectedIds(previousIds => {
      const nextIds = new Set(previousIds);
      return nextIds.delete(documentId) ? nextIds : nextIds.add(documentId);
    });
  }, []);

  useBackButton(() => setSelectedIds(null), selectedIds !== null);

  return {
    selectedIds,
    selectedDocuments,
    toggleDocument,
    selectDocuments: documentIds => setSelectedIds(new Set(documentIds)),
    endSelection: () => setSelectedIds(null),
  };
}
