import {getCalendarLocale} from './calendarLocale';

it.each([
  ['en-GB', 1],
  ['en-US', 0],
  ['ar-EG', 6],
])('starts the week of %s on day %i', (locale, expectedWeekday) => {
  expect(getCalendarLocale(locale).firstWeekday).toBe(expectedWeekday);
});

it("lists the weekdays from Sunday in the locale's language", () => {
  expect(getCalendarLocale('de-DE').names.dayNames.slice(0, 2)).toEqual(['Sonntag', 'Montag']);
});
