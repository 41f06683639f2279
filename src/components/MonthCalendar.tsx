import dayjs from 'dayjs';
import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Calendar, type CalendarProps} from 'react-native-calendars';
import {FONTS, type Palette, useColors, useThemeMode} from '../theme';
import {formatMonth, getToday, toDateString} from '../utils/formatDate';
import {AppText} from './AppText';
import {IconButton} from './IconButton';

const MONDAY = 1;

export interface DateLimits {
  minDate?: string;
  maxDate?: string;
}

interface MonthCalendarProps
  extends DateLimits, Pick<CalendarProps, 'markedDates' | 'markingType'> {
  /** Determines the month that is shown first. Defaults to today. */
  initialDate: string | null;
  onSelectDate(date: string): void;
}

function createCalendarTheme(colors: Palette): CalendarProps['theme'] {
  return {
    calendarBackground: colors.card,
    dayTextColor: colors.text,
    todayTextColor: colors.primaryText,
    textDisabledColor: colors.textSecondary + '66',
    textSectionTitleColor: colors.textSecondary,
    selectedDayBackgroundColor: colors.primary,
    selectedDayTextColor: colors.onPrimary,
    textDayFontFamily: FONTS.medium,
    textDayFontWeight: 'normal',
    textDayHeaderFontFamily: FONTS.medium,
  };
}

/** A month grid with buttons that move by a month or a year. */
export function MonthCalendar({
  initialDate,
  onSelectDate,
  ...calendarProps
}: MonthCalendarProps): ReactElement {
  const colors = useColors();
  const {mode} = useThemeMode();
  const [visibleDate, setVisibleDate] = useState(initialDate ?? getToday());

  function moveByMonths(monthCount: number): void {
    setVisibleDate(toDateString(dayjs(visibleDate).add(monthCount, 'month')));
  }

  return (
    <View style={styles.calendar}>
      <View style={styles.header}>
        <IconButton
          icon="chevron-double-left"
          label="Previous year"
          color="primaryText"
          onPress={() => moveByMonths(-12)}
        />
        <IconButton
          icon="chevron-left"
          label="Previous month"
          color="primaryText"
          onPress={() => moveByMonths(-1)}
        />
        <AppText aria-live="polite" variant="bodyStrong" align="center" style={styles.month}>
          {formatMonth(visibleDate)}
        </AppText>
        <IconButton
          icon="chevron-right"
          label="Next month"
          color="primaryText"
          onPress={() => moveByMonths(1)}
        />
        <IconButton
          icon="chevron-double-right"
          label="Next year"
          color="primaryText"
          onPress={() => moveByMonths(12)}
        />
      </View>
      <Calendar
        {...calendarProps}
        // The calendar reads `theme` only when it mounts.
        key={mode}
        theme={createCalendarTheme(colors)}
        initialDate={visibleDate}
        firstDay={MONDAY}
        hideArrows
        hideExtraDays
        disableAllTouchEventsForDisabledDays
        renderHeader={() => null}
        onDayPress={day => onSelectDate(day.dateString)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Fits six weeks, so that the header does not move between months.
  calendar: {minHeight: 364},
  header: {flexDirection: 'row', alignItems: 'center'},
  month: {flex: 1},
});
