import type {ReactElement} from 'react';
import {
  DOCUMENT_SORTS,
  type DocumentSort,
  parseSort,
  type SortField,
} from '../../../../server/src/domain/documentQuery';
import {BottomSheet, CardGroup, RadioRow} from '../../../components';

export const SORT_FIELD_LABELS: Record<SortField, string> = {
  date: 'Date',
  total: 'Total',
  vendor: 'Vendor',
  created: 'Added',
};

export const SORT_LABELS: Record<DocumentSort, string> = {
  'date:desc': 'Newest invoice first',
  'date:asc': 'Oldest invoice first',
  'total:desc': 'Highest total first',
  'total:asc': 'Lowest total first',
  'vendor:asc': 'Vendor, A to Z',
  'vendor:desc': 'Vendor, Z to A',
  'created:desc': 'Last added first',
  'created:asc': 'First added first',
};

const SORT_ICONS = {
  date: {descending: 'sort-calendar-descending', ascending: 'sort-calendar-ascending'},
  total: {descending: 'sort-numeric-descending', ascending: 'sort-numeric-ascending'},
  vendor: {descending: 'sort-alphabetical-descending', ascending: 'sort-alphabetical-ascending'},
  created: {descending: 'sort-clock-descending-outline', ascending: 'sort-clock-ascending-outline'},
} as const;

interface SortSheetProps {
  isVisible: boolean;
  sort: DocumentSort;
  onChange(sort: DocumentSort): void;
  onClose(): void;
}

export function SortSheet({isVisible, sort, onChange, onClose}: SortSheetProps): ReactElement {
  return (
    <BottomSheet isVisible={isVisible} title="Sort" onClose={onClose}>
      <CardGroup isOutlined>
        {DOCUMENT_SORTS.map(option => {
          const {field, isDescending} = parseSort(option);
          return (
            <RadioRow
              key={option}
              icon={SORT_ICONS[field][isDescending ? 'descending' : 'ascending']}
              title={SORT_LABELS[option]}
              isSelected={option === sort}
              onPress={() => {
                onChange(option);
                onClose();
              }}
            />
          );
        })}
      </CardGroup>
    </BottomSheet>
  );
}
