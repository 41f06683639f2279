import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {DateData} from 'react-native-calendars';
import {type ColorName, makeStyles, MIN_TOUCH_SIZE, RADIUS} from '../theme';
import {formatDate} from '../utils/formatDate';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

/** A single date is a range whose first and last day are the same. */
export interface DayMarking {
  startingDay?: boolean;
  endingDay?: boolean;
}

interface CalendarDayProps {
  date?: DateData;
  state?: string;
  marking?: DayMarking;
  onPress?(date?: DateData): void;
}

/** Replaces the calendar's own day, which is 32 dp, has an English label and ignores the text size. */
export function CalendarDay({date, state, marking, onPress}: CalendarDayProps): ReactElement {
  const styles = useStyles();
  const isBoundary = Boolean(marking?.startingDay || marking?.endingDay);
  const innerColor: ColorName = marking || state === 'today' ? 'primaryText' : 'text';
  return (
    <Touchable
      aria-label={date && formatDate(date.dateString, 'long')}
      accessibilityState={{selected: Boolean(marking)}}
      disabled={state === 'disabled'}
      onPress={() => onPress?.(date)}
      style={styles.target}>
      <View
        style={[
          styles.day,
          marking && styles.selected,
          isBoundary && styles.boundary,
          marking?.startingDay && styles.first,
          marking?.endingDay && styles.last,
        ]}>
        <AppText
          weight={state === 'today' ? 'bold' : 'medium'}
          color={isBoundary ? 'onPrimary' : innerColor}
          align="center"
          maxFontSizeMultiplier={1.5}>
          {date?.day}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({colors}) => ({
  target: {alignSelf: 'stretch', height: MIN_TOUCH_SIZE + 2, justifyContent: 'center'},
  day: {height: 40, justifyContent: 'center'},
  selected: {backgroundColor: colors.primaryTint},
  boundary: {backgroundColor: colors.primary},
  first: {borderTopLeftRadius: RADIUS.card, borderBottomLeftRadius: RADIUS.card},
  last: {borderTopRightRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card},
}));
