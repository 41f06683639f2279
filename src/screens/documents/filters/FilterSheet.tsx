import type {ReactElement} from 'react';
import type {DocumentFilters} from '../../../../server/src/domain/documentQuery';
import {
  BottomSheet,
  Button,
  CardGroup,
  Pill,
  SegmentedControl,
  SwitchRow,
} from '../../../components';
import {DOCUMENT_STATUS_CHIPS} from '../../../components/DocumentStatusChip';
import {useDocumentValues} from '../../../hooks/useDocumentValues';
import type {DocumentStatus} from '../../../types/api';
import {formatCount} from '../../../utils/formatCount';
import {DateFilter} from './DateFilter';
import {countActiveFilters, toggleValue} from './filterState';
import {PillGroup} from './PillGroup';
import {ValueFilter} from './ValueFilter';

const PAYMENT_OPTIONS = [
  {value: 'any', label: 'Paid or not'},
  {value: 'unpaid', label: 'Unpaid'},
  {value: 'paid', label: 'Paid'},
] as const;

const STATUSES: DocumentStatus[] = [
  'needs_review',
  'ready',
  'duplicate',
  'not_invoice',
  'failed',
  'processing',
  'queued',
];

export interface FilterProps {
  filters: DocumentFilters;
  onChange(filters: DocumentFilters): void;
}

interface FilterSheetProps extends FilterProps {
  isVisible: boolean;
  /** Undefined while it is unknown. */
  resultCount: number | undefined;
  onClose(): void;
}

function convertToOption({name}: {name: string}): {value: string; label: string} {
  return {value: name, label: name};
}

function FilterFields({filters, onChange}: FilterProps): ReactElement {
  const values = useDocumentValues();
  const {dateFrom, dateTo, statuses} = filters;
  const updateFilters = (changes: DocumentFilters): void => onChange({...filters, ...changes});
  return (
    <>
      <SegmentedControl
        label="Payment status"
        options={PAYMENT_OPTIONS}
        value={filters.paymentStatus ?? 'any'}
        onChange={value => updateFilters({paymentStatus: value === 'any' ? undefined : value})}
      />
      <DateFilter
        range={dateFrom && dateTo ? {from: dateFrom, to: dateTo} : null}
        onChange={range => updateFilters({dateFrom: range?.from, dateTo: range?.to})}
      />
      <PillGroup title="Status">
        {STATUSES.map(status => (
          <Pill
            key={status}
            label={DOCUMENT_STATUS_CHIPS[status].label}
            isSelected={statuses?.includes(status) ?? false}
            onPress={() => updateFilters({statuses: toggleValue(statuses, status)})}
          />
        ))}
      </PillGroup>
      <ValueFilter
        title="Tags"
        searchLabel="Find a tag"
        options={values.tags.map(convertToOption)}
        selectedValues={filters.tags}
        onChange={tags => updateFilters({tags})}
      />
      <ValueFilter
        title="Vendor"
        searchLabel="Find a vendor"
        options={values.vendors.map(convertToOption)}
        selectedValues={filters.vendors}
        onChange={vendors => updateFilters({vendors})}
      />
      <ValueFilter
        title="Mailbox"
        searchLabel="Find a mailbox"
        missingLabel="Mailbox without documents"
        options={values.mailboxes.map(({id, address}) => ({value: id, label: address}))}
        selectedValues={filters.mailboxIds}
        onChange={mailboxIds => updateFilters({mailboxIds})}
      />
      <CardGroup isOutlined>
        <SwitchRow
          icon="sync-alert"
          title="Only with sync errors"
          subtitle="Couldn’t be sent to a destination"
          value={filters.hasSyncError ?? false}
          onValueChange={isOn => updateFilters({hasSyncError: isOn || undefined})}
        />
      </CardGroup>
    </>
  );
}

/** Every choice applies at once; the button only closes the sheet. */
export function FilterSheet({
  isVisible,
  resultCount,
  onClose,
  ...filterProps
}: FilterSheetProps): ReactElement {
  return (
    <BottomSheet
      isVisible={isVisible}
      title="Filter"
      onClose={onClose}
      headerAction={
        <Button
          title="Reset"
          variant="text"
          size="small"
          isDisabled={countActiveFilters(filterProps.filters) === 0}
          onPress={() => filterProps.onChange({})}
        />
      }
      footer={
        <Button
          title={`Show ${resultCount === undefined ? 'documents' : formatCount(resultCount, 'document')}`}
          onPress={onClose}
        />
      }>
      <FilterFields {...filterProps} />
    </BottomSheet>
  );
}
