import {useServices} from '../../../context/ServicesContext';
import {useToast} from '../../../context/ToastContext';
import {useWorkspace} from '../../../context/WorkspaceContext';
import {useStore} from '../../../hooks/useStore';
import {
  DEFAULT_TABLE_COLUMNS,
  TABLE_COLUMN_IDS,
  type TableColumnId,
} from '../../../services/preferences/tableColumns';

export function useTableColumns(): [TableColumnId[], (columnIds: TableColumnId[]) => void] {
  const {tableColumns} = useServices();
  const showToast = useToast();
  const workspaceId = useWorkspace().id;
  const columnsByWorkspaceId = useStore(tableColumns);

  function setColumns(columnIds: TableColumnId[]): void {
    const orderedIds = TABLE_COLUMN_IDS.filter(id => columnIds.includes(id));
    tableColumns
      .setValue({...columnsByWorkspaceId, [workspaceId]: orderedIds})
      .catch(() => showToast('Couldn’t save your columns on this device.', {tone: 'error'}));
  }

  return [columnsByWorkspaceId[workspaceId] ?? DEFAULT_TABLE_COLUMNS, setColumns];
}
