import dayjs from 'dayjs';
import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Calendar, LocaleConfig} from 'react-native-calendars';
import {getCalendarLocale} from '../utils/calendarLocale';
import {formatMonth, getToday, toDateString} from '../utils/formatDate';
import {AppText} from './AppText';
import {CalendarDay, type DayMarking} from './CalendarDay';
import type {IconName} from './Icon';
import {IconButton} from './IconButton';

const {firstWeekday, names} = getCalendarLocale();
LocaleConfig.locales.device = names;
LocaleConfig.defaultLocale = 'device';

const CALENDAR_THEME = {calendarBackground: 'transparent', weekVerticalMargin: 0};

export interface DateLimits {
  minDate?: string;
  maxDate?: string;
}

interface MonthCalendarProps extends DateLimits {
  markedDates: Record<string, DayMarking>;
  /** Determines the month that is shown first. Defaults to today. */
  initialDate: string | null;
  onSelectDate(date: string): void;
}

function WeekdayNames(): ReactElement {
  const dayNames = [
    ...names.dayNamesShort.slice(firstWeekday),
    ...names.dayNamesShort.slice(0, firstWeekday),
  ];
  return (
    <View aria-hidden style={styles.weekdays}>
      {dayNames.map(name => (
        <AppText
          key={name}
          variant="caption"
          weight="medium"
          color="textSecondary"
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={styles.fill}>
          {name}
        </AppText>
      ))}
    </View>
  );
}

function clampDate(date: string, {minDate, maxDate}: DateLimits): string {
  if (minDate && date < minDate) {
    return minDate;
  }
  return maxDate && date > maxDate ? maxDate : date;
}

/** A month grid with buttons that move by a month or a year. */
export function MonthCalendar({
  initialDate,
  onSelectDate,
  ...calendarProps
}: MonthCalendarProps): ReactElement {
  const [visibleDate, setVisibleDate] = useState(
    clampDate(initialDate ?? getToday(), calendarProps),
  );

  function renderMoveButton(icon: IconName, label: string, monthCount: number): ReactElement {
    const movedDate = toDateString(dayjs(visibleDate).add(monthCount, 'month'));
    const targetDate = clampDate(movedDate, calendarProps);
    return (
      <IconButton
        icon={icon}
        label={label}
        color="primaryText"
        isDisabled={dayjs(targetDate).isSame(visibleDate, 'month')}
        onPress={() => setVisibleDate(targetDate)}
      />
    );
  }

  return (
    <View style={styles.calendar}>
      <View style={styles.header}>
        {renderMoveButton('chevron-double-left', 'Previous year', -12)}
        {renderMoveButton('chevron-left', 'Previous month', -1)}
        <AppText
          variant="bodyStrong"
          align="center"
          maxFontSizeMultiplier={1.4}
          style={styles.fill}>
          {formatMonth(visibleDate)}
        </AppText>
        {renderMoveButton('chevron-right', 'Next month', 1)}
        {renderMoveButton('chevron-double-right', 'Next year', 12)}
      </View>
      <Calendar
        {...calendarProps}
        theme={CALENDAR_THEME}
        initialDate={visibleDate}
        firstDay={firstWeekday}
        hideExtraDays
        customHeader={WeekdayNames}
        dayComponent={CalendarDay}
        style={styles.grid}
        onDayPress={day => onSelectDate(day.dateString)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Fits six weeks, so that the header does not move between months.
  calendar: {minHeight: 352},
  header: {flexDirection: 'row', alignItems: 'center'},
  fill: {flex: 1},
  weekdays: {flexDirection: 'row', paddingVertical: 6},
  // Seven 44 dp columns fit a 320 dp screen only by extending into the sheet's margin.
  grid: {marginHorizontal: -10, paddingLeft: 0, paddingRight: 0},
});
