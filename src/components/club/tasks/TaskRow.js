import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { TASK_STATUSES } from '../../../constants/club';
import { CARD_PADDING, SPACING } from '../../../constants/layout';
import { useServices } from '../../../contexts/ServicesContext';
import { getAssigneeName, isTaskOverdue } from '../../../domain/club/tasks';
import { updateRecord } from '../../../store/records/recordThunks';
import { formatShortDate } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import Button from '../../ui/Button';
import IconCircle from '../../ui/IconCircle';
import ListRow from '../../ui/ListRow';
import Text from '../../ui/Text';

const TRANSITIONS_BY_STATUS = {
  todo: { label: 'Start', status: 'doing' },
  doing: { label: 'Finish', status: 'done' },
};

/** A task that is assigned to the user has a button that moves it to its next status. */
const TaskRow = ({ task, roster, today, onPress }) => {
  const dispatch = useDispatch();
  const { haptics } = useServices();
  const isOverdue = isTaskOverdue(task, today);
  const transition = task.assigneeId === roster.userId && TRANSITIONS_BY_STATUS[task.status];
  const { icon } = TASK_STATUSES.find(({ value }) => value === task.status);
  const details = joinDetails(
    getAssigneeName(task, roster),
    task.dueDate && `Due ${formatShortDate(task.dueDate)}`,
  );

  const advanceTask = () => {
    haptics.playSelection();
    dispatch(updateRecord('clubTasks', task, { status: transition.status }));
  };

  return (
    <View style={styles.row}>
      <View style={styles.task}>
        <ListRow
          leading={
            isOverdue ? (
              <IconCircle
                icon={faTriangleExclamation}
                color="danger"
                backgroundColor="dangerBackground"
              />
            ) : (
              <IconCircle icon={icon} color={task.status === 'done' ? 'faster' : 'primary'} />
            )
          }
          title={task.title}
          subtitle={
            isOverdue ? (
              <Text variant="captionStrong" color="danger">
                {details}
              </Text>
            ) : (
              details
            )
          }
          onPress={onPress}
        />
      </View>
      {transition && (
        <Button
          label={transition.label}
          aria-label={`${transition.label}: ${task.title}`}
          variant="outline"
          isPill
          style={styles.button}
          onPress={advanceTask}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  task: { flex: 1 },
  button: { marginLeft: -SPACING.sm, marginRight: CARD_PADDING },
});

export default TaskRow;
