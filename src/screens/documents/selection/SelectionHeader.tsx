import type {ReactElement, ReactNode} from 'react';
import {Button, IconButton, TabHeader} from '../../../components';
import type {DocumentListResult} from '../../../hooks/useServerDocuments';
import type {Selection} from './useSelection';

interface SelectionHeaderProps {
  selection: Selection;
  list: DocumentListResult;
  children: ReactNode;
}

export function SelectionHeader({selection, list, children}: SelectionHeaderProps): ReactElement {
  const selectedCount = selection.selectedDocuments.length;
  const isAllSelected = selectedCount > 0 && selectedCount === list.documents.length;
  const selectAllLabel = list.hasMore ? `Select ${list.documents.length}` : 'Select all';
  return (
    <TabHeader
      title={`${selectedCount} selected`}
      actions={
        <>
          <Button
            title={isAllSelected ? 'Select none' : selectAllLabel}
            variant="text"
            size="small"
            onPress={() =>
              selection.selectDocuments(isAllSelected ? [] : list.documents.map(({id}) => id))
            }
          />
          <IconButton icon="close" label="Stop selecting" onPress={selection.endSelection} />
        </>
      }>
      {children}
    </TabHeader>
  );
}
