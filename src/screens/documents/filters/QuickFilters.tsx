import type {ReactElement} from 'react';
import type {DocumentCounts} from '../../../../server/src/domain/documentQuery';
import {Pill} from '../../../components';
import type {FilterProps} from './FilterSheet';
import {toggleValue} from './filterState';

interface QuickFiltersProps extends FilterProps {
  counts: DocumentCounts | undefined;
}

export function QuickFilters({filters, onChange, counts}: QuickFiltersProps): ReactElement {
  const {statuses, paymentStatus, hasSyncError = false} = filters;
  const isUnpaid = paymentStatus === 'unpaid';
  return (
    <>
      <Pill
        label="Needs review"
        count={counts?.needsReview}
        countColor={counts?.needsReview ? 'warningText' : 'text'}
        isSelected={statuses?.includes('needs_review') ?? false}
        onPress={() => onChange({...filters, statuses: toggleValue(statuses, 'needs_review')})}
      />
      <Pill
        label="Unpaid"
        count={counts?.unpaid}
        isSelected={isUnpaid}
        onPress={() => onChange({...filters, paymentStatus: isUnpaid ? undefined : 'unpaid'})}
      />
      {(hasSyncError || Boolean(counts?.syncErrors)) && (
        <Pill
          label="Sync errors"
          count={counts?.syncErrors}
          countColor="errorText"
          isSelected={hasSyncError}
          onPress={() => onChange({...filters, hasSyncError: hasSyncError ? undefined : true})}
        />
      )}
    </>
  );
}
