import { faBell } from '@fortawesome/free-solid-svg-icons/faBell';
import { faBellSlash } from '@fortawesome/free-solid-svg-icons/faBellSlash';
import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { StyleSheet, View } from 'react-native';

import { CARD_PADDING, SPACING } from '../../constants/layout';
import { formatRepeatInterval } from '../../domain/reminders/reminderState';
import { joinDetails } from '../../utils/text';
import Button from '../ui/Button';
import ListRow from '../ui/ListRow';
import ProgressBar from '../ui/ProgressBar';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

const RESOLUTIONS = {
  done: { icon: faCheck, label: 'Done' },
  dismissed: { icon: faBellSlash, label: 'Dismissed' },
};

const PendingRow = ({ reminder, progress, subjectName, onPress }) => {
  const repeatInterval = formatRepeatInterval(reminder);
  const details = joinDetails(subjectName, repeatInterval && `Repeats every ${repeatInterval}`);

  return (
    <Touchable
      aria-label={joinDetails(reminder.title, progress.text, details)}
      style={styles.pendingRow}
      onPress={onPress}
    >
      <View style={styles.titleLine}>
        <Text variant="bodyStrong" numberOfLines={2} style={styles.title}>
          {reminder.title}
        </Text>
        <Text variant="caption" color="secondaryText">
          {progress.text}
        </Text>
      </View>
      <ProgressBar label={reminder.title} progress={progress.fraction} />
      {details !== '' && (
        <Text variant="caption" color="secondaryText" numberOfLines={2}>
          {details}
        </Text>
      )}
    </Touchable>
  );
};

const FiredRow = ({ reminder, progress, subjectName, onPress, onDone }) => (
  <View style={styles.firedRow}>
    <View style={styles.firedSummary}>
      <ListRow
        icon={faBell}
        title={reminder.title}
        subtitle={joinDetails(subjectName, progress.text)}
        onPress={onPress}
      />
    </View>
    <Button label="Done" aria-label={`Done: ${reminder.title}`} isPill onPress={onDone} />
  </View>
);

const ResolvedRow = ({ reminder, subjectName, onPress }) => {
  const { icon, label } = RESOLUTIONS[reminder.resolution];

  return (
    <ListRow
      icon={icon}
      title={reminder.title}
      subtitle={joinDetails(subjectName, label)}
      onPress={onPress}
    />
  );
};

const ROWS_BY_STATE = {
  pending: PendingRow,
  fired: FiredRow,
  done: ResolvedRow,
  dismissed: ResolvedRow,
};

/** `item` comes from `useReminderItems`, and `actions` from `useReminderActions`. */
const ReminderRow = ({ item, actions, hasSubjectName }) => {
  const Row = ROWS_BY_STATE[item.state];

  return (
    <Row
      reminder={item.reminder}
      progress={item.progress}
      subjectName={hasSubjectName ? item.subjectName : null}
      onPress={() => actions.openSheet('menu', item)}
      onDone={() => actions.startCompletion(item)}
    />
  );
};

const styles = StyleSheet.create({
  pendingRow: { gap: SPACING.sm, padding: CARD_PADDING },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  title: { flexShrink: 1 },
  firedRow: { flexDirection: 'row', alignItems: 'center', paddingRight: CARD_PADDING },
  firedSummary: { flex: 1 },
});

export default ReminderRow;
