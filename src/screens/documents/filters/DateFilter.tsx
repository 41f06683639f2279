import {type ReactElement, useState} from 'react';
import {DateRangeSheet, Pill} from '../../../components';
import type {DateRange} from '../../../components/DateRangeSheet';
import {formatDate, getToday} from '../../../utils/formatDate';
import {getDatePresets} from './filterState';
import {PillGroup} from './PillGroup';

interface DateFilterProps {
  range: DateRange | null;
  onChange(range: DateRange | null): void;
}

export function DateFilter({range, onChange}: DateFilterProps): ReactElement {
  const [isCalendarVisible, setIsCalendarVisible] = useState(false);
  const presets = getDatePresets(getToday());
  const activePreset = presets.find(({from, to}) => from === range?.from && to === range.to);
  const customRange = activePreset ? null : range;
  return (
    <PillGroup title="Invoice date">
      {presets.map(preset => (
        <Pill
          key={preset.label}
          label={preset.label}
          isSelected={preset === activePreset}
          onPress={() => onChange(preset === activePreset ? null : preset)}
        />
      ))}
      <Pill
        icon="calendar-range"
        label={
          customRange
            ? `${formatDate(customRange.from)} – ${formatDate(customRange.to)}`
            : 'Choose dates'
        }
        isHighlighted={customRange !== null}
        onPress={() => setIsCalendarVisible(true)}
      />
      <DateRangeSheet
        isVisible={isCalendarVisible}
        title="Choose dates"
        value={range}
        onSelect={onChange}
        onClear={() => onChange(null)}
        onClose={() => setIsCalendarVisible(false)}
      />
    </PillGroup>
  );
}
