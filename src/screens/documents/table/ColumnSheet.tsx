import type {ReactElement} from 'react';
import {BottomSheet, Button, Pill} from '../../../components';
import {DEFAULT_TABLE_COLUMNS, TABLE_COLUMN_IDS} from '../../../services/preferences/tableColumns';
import {toggleValue} from '../filters/filterState';
import {PillGroup} from '../filters/PillGroup';
import {TABLE_COLUMNS} from './tableColumns';
import {useTableColumns} from './useTableColumns';

interface ColumnSheetProps {
  isVisible: boolean;
  onClose(): void;
}

export function ColumnSheet({isVisible, onClose}: ColumnSheetProps): ReactElement {
  const [columnIds, setColumns] = useTableColumns();
  return (
    <BottomSheet
      isVisible={isVisible}
      title="Columns"
      onClose={onClose}
      headerAction={
        <Button
          title="Reset"
          variant="text"
          size="small"
          onPress={() => setColumns(DEFAULT_TABLE_COLUMNS)}
        />
      }
      footer={<Button title="Done" onPress={onClose} />}>
      <PillGroup title="Shown for this workspace on this device">
        {TABLE_COLUMN_IDS.map(id => (
          <Pill
            key={id}
            label={TABLE_COLUMNS[id].title}
            isSelected={columnIds.includes(id)}
            isDisabled={columnIds.length === 1 && columnIds.includes(id)}
            onPress={() => setColumns(toggleValue(columnIds, id))}
          />
        ))}
      </PillGroup>
    </BottomSheet>
  );
}
