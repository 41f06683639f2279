import {countActiveFilters, getDatePresets} from './filterState';

it('computes the periods across a year boundary and a leap day', () => {
  expect(getDatePresets('2028-02-10')).toEqual([
    {label: 'This month', from: '2028-02-01', to: '2028-02-29'},
    {label: 'Last month', from: '2028-01-01', to: '2028-01-31'},
    {label: 'This quarter', from: '2028-01-01', to: '2028-03-31'},
    {label: 'Last quarter', from: '2027-10-01', to: '2027-12-31'},
    {label: 'This year', from: '2028-01-01', to: '2028-12-31'},
    {label: 'Last year', from: '2027-01-01', to: '2027-12-31'},
  ]);
});

it('counts a date range once and an empty list not at all', () => {
  expect(countActiveFilters({dateFrom: '2028-01-01', dateTo: '2028-01-31', tags: []})).toBe(1);
});
