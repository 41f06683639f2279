import fc from 'fast-check';
import {formatDate} from '../../../../utils/formatDate';
import {type DatePart, getDateOrder, parseTypedDate} from './typedDate';

const DAY_FIRST: DatePart[] = ['day', 'month', 'year'];

it.each(['8/1/27', '08.01.2027', '8,1,27', '080127', '08012027', '2027-01-08', ' 8 1 2027 '])(
  'reads %s as 8 January 2027 in a day-first locale',
  text => expect(parseTypedDate(text, DAY_FIRST)).toBe('2027-01-08'),
);

it('reads the month first in a month-first locale', () => {
  expect(parseTypedDate('1/8/27', ['month', 'day', 'year'])).toBe('2027-01-08');
});

it.each(['', '8/1', '31/2/27', '8/1/202', '80127', '8/1/27/1', '8 Foo 2027'])(
  'rejects "%s"',
  text => expect(parseTypedDate(text, DAY_FIRST)).toBeNull(),
);

it('reads back every date that it displays', () => {
  const dates = fc.date({
    min: new Date('1990-01-01'),
    max: new Date('2099-12-31'),
    noInvalidDate: true,
  });
  const property = fc.property(dates, instant => {
    const date = instant.toISOString().slice(0, 10);
    expect(parseTypedDate(formatDate(date, 'long'), getDateOrder())).toBe(date);
  });

  fc.assert(property, {seed: 6});
});
