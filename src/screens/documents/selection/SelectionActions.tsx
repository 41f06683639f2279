import {type ReactElement, useState} from 'react';
import {View} from 'react-native';
import type {DocumentQuery} from '../../../../server/src/domain/documentQuery';
import {MAX_BULK_DOCUMENT_COUNT} from '../../../../server/src/domain/limits';
import {AppText, Icon, type IconName, Touchable} from '../../../components';
import {useToast} from '../../../context/ToastContext';
import {useWorkspace} from '../../../context/WorkspaceContext';
import type {DocumentList} from '../../../hooks/useDocumentList';
import {useIsOnline} from '../../../hooks/useIsOnline';
import type {ExportSelection} from '../../../services/api/documentsApi';
import {CONTENT_COLUMN, makeStyles} from '../../../theme';
import type {ListedDocument} from '../../../types/documents';
import {getExportSelection} from '../export/exportSelection';
import {ExportSheet} from '../export/ExportSheet';
import {DeleteSheet} from './DeleteSheet';
import {MarkPaidSheet} from './MarkPaidSheet';
import {canSendDocument, SendSheet} from './SendSheet';
import {TagSheet} from './TagSheet';
import type {BulkSheetProps} from './useBulkAction';
import type {Selection} from './useSelection';

interface SelectionAction {
  name: 'tag' | 'markPaid' | 'send' | 'export' | 'delete';
  label: string;
  icon: IconName;
  /** The action is enabled when this is true for at least one selected document. */
  appliesTo(document: ListedDocument): boolean;
}

const ACTIONS: SelectionAction[] = [
  {
    name: 'tag',
    label: 'Tag',
    icon: 'tag-outline',
    appliesTo: ({permissions}) => permissions.canEdit,
  },
  {
    name: 'markPaid',
    label: 'Mark paid',
    icon: 'cash-check',
    appliesTo: ({isPaid, permissions}) => permissions.canEdit && !isPaid,
  },
  {name: 'send', label: 'Send', icon: 'send-outline', appliesTo: canSendDocument},
  {name: 'export', label: 'Export', icon: 'export-variant', appliesTo: () => true},
  {
    name: 'delete',
    label: 'Delete',
    icon: 'trash-can-outline',
    appliesTo: ({permissions}) => permissions.canDelete,
  },
];

interface SelectionActionsProps {
  selection: Selection;
  list: DocumentList;
  query: DocumentQuery;
}

/** The action bar of selection mode. Its sheets stay mounted, so that they can finish closing. */
export function SelectionActions({selection, list, query}: SelectionActionsProps): ReactElement {
  const styles = useStyles();
  const showToast = useToast();
  const {permissions} = useWorkspace();
  const isOnline = useIsOnline();
  const [openName, setOpenName] = useState<SelectionAction['name'] | null>(null);
  // A sheet acts on the selection as it was when the sheet opened.
  const [documents, setDocuments] = useState<ListedDocument[]>([]);
  const [exportSelection, setExportSelection] = useState<ExportSelection>({ids: []});
  const {selectedIds, selectedDocuments} = selection;
  const actions = ACTIONS.filter(({name}) => name !== 'export' || permissions.exportDocuments);

  function openSheet(name: SelectionAction['name']): void {
    const describedSelection = getExportSelection(
      selectedDocuments.map(({id}) => id),
      list,
    );
    if (name === 'delete' && !isOnline) {
      showToast('You’re offline. Deleting is available when online.');
    } else if (name === 'send' && !isOnline) {
      showToast('You’re offline. Sending is available when online.');
    } else if (name === 'export' && !describedSelection) {
      showToast(
        `Select up to ${MAX_BULK_DOCUMENT_COUNT} documents, or filter the list and export that.`,
      );
    } else {
      setDocuments(selectedDocuments);
      setExportSelection(describedSelection ?? {ids: []});
      setOpenName(name);
    }
  }

  function getSheetProps(name: SelectionAction['name']): BulkSheetProps {
    return {
      isVisible: openName === name,
      documents,
      onClose: () => setOpenName(null),
      onApplied: failedIds =>
        failedIds.length > 0 ? selection.selectDocuments(failedIds) : selection.endSelection(),
    };
  }

  return (
    <>
      {selectedIds && (
        <View style={styles.bar}>
          <View role="toolbar" style={styles.actions}>
            {actions.map(({name, label, icon, appliesTo}) => {
              const color = name === 'delete' ? 'errorText' : 'primaryText';
              return (
                <Touchable
                  key={name}
                  aria-label={label}
                  disabled={!selectedDocuments.some(appliesTo)}
                  onPress={() => openSheet(name)}
                  style={styles.action}>
                  <Icon name={icon} size={22} color={color} />
                  <AppText variant="tag" color={color} align="center" maxFontSizeMultiplier={1.5}>
                    {label}
                  </AppText>
                </Touchable>
              );
            })}
          </View>
        </View>
      )}
      <TagSheet {...getSheetProps('tag')} />
      <MarkPaidSheet {...getSheetProps('markPaid')} />
      <SendSheet {...getSheetProps('send')} />
      <DeleteSheet {...getSheetProps('delete')} />
      <ExportSheet
        isVisible={openName === 'export'}
        query={query}
        selection={exportSelection}
        documents={documents}
        documentCount={documents.length}
        onClose={() => setOpenName(null)}
      />
    </>
  );
}

const useStyles = makeStyles(({colors}) => ({
  bar: {borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.primaryTint},
  actions: {...CONTENT_COLUMN, flexDirection: 'row'},
  action: {flex: 1, minHeight: 56, alignItems: 'center', justifyContent: 'center', gap: 2},
}));
