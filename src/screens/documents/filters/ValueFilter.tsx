import {type ReactElement, useState} from 'react';
import {foldText} from '../../../../server/src/domain/text';
import {AppText, Pill} from '../../../components';
import {SearchField} from '../list/SearchField';
import {toggleValue} from './filterState';
import {PillGroup} from './PillGroup';

const MAX_SUGGESTION_COUNT = 8;

interface ValueFilterProps {
  title: string;
  searchLabel: string;
  /** The most frequent first. */
  options: Array<{value: string; label: string}>;
  selectedValues: string[] | undefined;
  onChange(values: string[]): void;
  /** The label of a selected value that is no longer among `options`. Defaults to the value. */
  missingLabel?: string;
}

/** Offers the most frequent values as pills, and a search when there are more. */
export function ValueFilter({
  title,
  searchLabel,
  options,
  selectedValues = [],
  onChange,
  missingLabel,
}: ValueFilterProps): ReactElement | null {
  const [search, setSearch] = useState('');
  const pattern = foldText(search.trim());
  const suggestions = options
    .filter(({label}) => pattern === '' || foldText(label).includes(pattern))
    .slice(0, MAX_SUGGESTION_COUNT);
  const otherSelections = selectedValues
    .filter(value => !suggestions.some(option => option.value === value))
    .map(
      value =>
        options.find(option => option.value === value) ?? {value, label: missingLabel ?? value},
    );
  if (options.length === 0 && selectedValues.length === 0) {
    return null;
  }
  return (
    <PillGroup
      title={title}
      accessory={
        options.length > MAX_SUGGESTION_COUNT && (
          <SearchField label={searchLabel} value={search} onChange={setSearch} />
        )
      }>
      {[...otherSelections, ...suggestions].map(({value, label}) => (
        <Pill
          key={value}
          label={label}
          isSelected={selectedValues.includes(value)}
          onPress={() => onChange(toggleValue(selectedValues, value))}
        />
      ))}
      {pattern !== '' && suggestions.length === 0 && (
        <AppText variant="bodySmall" color="textSecondary">
          Nothing matches “{search.trim()}”.
        </AppText>
      )}
    </PillGroup>
  );
}
