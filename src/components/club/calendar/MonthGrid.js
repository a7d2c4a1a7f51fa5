import { StyleSheet } from 'react-native';
import { Calendar } from 'react-native-calendars';

import MonthGridDay from './MonthGridDay';
import MonthGridHeader from './MonthGridHeader';
import { SPACING } from '../../../constants/layout';
import { useServices } from '../../../contexts/ServicesContext';
import { countEventsByDate } from '../../../domain/club/calendar';
import { mapValues } from '../../../utils/objects';
import Card from '../../cards/Card';

// Calendar reads its theme only once, so the card, the header and the days supply the colors.
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

/** `period` is `{date, isSingleDay}`. A tap selects a day, and a second tap the whole month. */
const MonthGrid = ({ events, period, onChange }) => {
  const { system } = useServices();
  const selectedDate = period.isSingleDay ? period.date : null;
  const markedDates = mapValues(countEventsByDate(events, period.date), (eventCount, date) => ({
    eventCount,
    selected: date === selectedDate,
  }));

  // Calendar also calls this after every change of `initialDate`.
  const handleMonthChange = ({ dateString }) => {
    if (dateString !== period.date) onChange({ date: dateString, isSingleDay: false });
  };

  return (
    <Card style={styles.card}>
      <Calendar
        initialDate={period.date}
        firstDay={system.getFirstWeekday()}
        hideExtraDays
        markedDates={markedDates}
        customHeader={MonthGridHeader}
        dayComponent={MonthGridDay}
        theme={CALENDAR_THEME}
        onDayPress={({ dateString }) =>
          onChange({ date: dateString, isSingleDay: dateString !== selectedDate })
        }
        onMonthChange={handleMonthChange}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { padding: 0, paddingVertical: SPACING.xs },
});

export default MonthGrid;
