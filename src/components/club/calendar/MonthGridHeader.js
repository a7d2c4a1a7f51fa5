import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { range } from 'd3-array';
import { addDays } from 'date-fns/addDays';
import { startOfWeek } from 'date-fns/startOfWeek';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../constants/layout';
import { createDateFormatter, formatMonth, toDateString } from '../../../utils/dates';
import IconButton from '../../ui/IconButton';
import Text from '../../ui/Text';

const formatWeekday = createDateFormatter({ weekday: 'short' });

/** The `customHeader` of react-native-calendars, which passes `month` as an XDate. */
const MonthGridHeader = ({ month, firstDay, addMonth }) => {
  const weekStart = startOfWeek(month.getTime(), { weekStartsOn: firstDay });
  const weekDates = range(7).map((index) => toDateString(addDays(weekStart, index)));

  return (
    <>
      <View style={styles.row}>
        <Text role="heading" variant="figureSmall" style={styles.title}>
          {formatMonth(month.toString('yyyy-MM-dd'))}
        </Text>
        <IconButton
          icon={faChevronLeft}
          label="Previous month"
          size={16}
          color="primary"
          onPress={() => addMonth(-1)}
        />
        <IconButton
          icon={faChevronRight}
          label="Next month"
          size={16}
          color="primary"
          onPress={() => addMonth(1)}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {weekDates.map((date) => (
          <Text
            key={date}
            variant="label"
            color="secondaryText"
            align="center"
            numberOfLines={1}
            style={styles.weekday}
          >
            {formatWeekday(date)}
          </Text>
        ))}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, paddingLeft: SPACING.sm },
  weekday: { flex: 1, paddingVertical: SPACING.xs },
});

export default MonthGridHeader;
