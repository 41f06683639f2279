import type {ReactElement} from 'react';
import {Button, EmptyState} from '../../../components';
import {useWorkspace} from '../../../context/WorkspaceContext';
import type {Workspace} from '../../../types/api';
import {ScanButton} from '../../capture/ScanButton';

const SCOPE_HINTS: Record<Workspace['visibility'], string> = {
  all: '',
  own: ' You see the documents you add yourself.',
  mailboxes: ' You also see what arrives in the mailboxes shared with you.',
  tags: ' You also see documents with the tags shared with you.',
};

export function NoDocumentsState({onImport}: {onImport(): void}): ReactElement {
  const {permissions, visibility} = useWorkspace();
  const invitation = permissions.scanDocuments
    ? 'Scan a paper receipt, or import a PDF, photo or e-invoice.'
    : 'Import a PDF, photo or e-invoice.';
  return (
    <EmptyState title="No documents yet" message={invitation + SCOPE_HINTS[visibility]}>
      <ScanButton />
      <Button title="Import" icon="tray-arrow-down" variant="tinted" onPress={onImport} />
    </EmptyState>
  );
}

interface NoResultsStateProps {
  hasSearch: boolean;
  hasFilters: boolean;
  onClear(): void;
}

export function NoResultsState({
  hasSearch,
  hasFilters,
  onClear,
}: NoResultsStateProps): ReactElement {
  const criteria = [hasSearch && 'search', hasFilters && 'filters'].filter(Boolean).join(' and ');
  return (
    <EmptyState
      icon="file-search-outline"
      title="No matching documents"
      message={
        hasSearch
          ? 'Check the spelling, or try a vendor, an invoice number or an amount.'
          : 'Nothing fits all of these filters. Try removing one.'
      }>
      <Button title={`Clear ${criteria}`} variant="tinted" onPress={onClear} />
    </EmptyState>
  );
}
