import dayjs from 'dayjs';
import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Calendar, type CalendarProps, LocaleConfig} from 'react-native-calendars';
import {FONTS, type Palette, useColors, useThemeMode} from '../theme';
import {getCalendarLocale} from '../utils/calendarLocale';
import {formatMonth, getToday, toDateString} from '../utils/formatDate';
import {AppText} from './AppText';
import type {IconName} from './Icon';
import {IconButton} from './IconButton';

const {firstWeekday, names} = getCalendarLocale();
LocaleConfig.locales.device = names;
LocaleConfig.defaultLocale = 'device';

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
  const colors = useColors();
  const {mode} = useThemeMode();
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
        <AppText aria-live="polite" variant="bodyStrong" align="center" style={styles.month}>
          {formatMonth(visibleDate)}
        </AppText>
        {renderMoveButton('chevron-right', 'Next month', 1)}
        {renderMoveButton('chevron-double-right', 'Next year', 12)}
      </View>
      <Calendar
        {...calendarProps}
        // The calendar reads `theme` only when it mounts.
        key={mode}
        theme={createCalendarTheme(colors)}
        initialDate={visibleDate}
        firstDay={firstWeekday}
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
