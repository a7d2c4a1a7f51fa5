import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { TASK_STATUSES } from '../../../constants/club';
import { CARD_PADDING, SPACING } from '../../../constants/layout';
import { useServices } from '../../../contexts/ServicesContext';
import { getAssigneeName, getNextTaskAction, isTaskOverdue } from '../../../domain/club/tasks';
import { updateRecord } from '../../../store/records/recordThunks';
import { formatShortDate } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import Button from '../../ui/Button';
import IconCircle from '../../ui/IconCircle';
import ListRow from '../../ui/ListRow';
import Text from '../../ui/Text';

const TaskRow = ({ task, roster, today, onPress }) => {
  const dispatch = useDispatch();
  const { haptics } = useServices();
  const isOverdue = isTaskOverdue(task, today);
  const nextAction = getNextTaskAction(task, roster.userId);
  const { icon } = TASK_STATUSES.find(({ value }) => value === task.status);
  const details = joinDetails(
    getAssigneeName(task, roster),
    task.dueDate && `Due ${formatShortDate(task.dueDate)}`,
  );

  const advanceTask = () => {
    haptics.playSelection();
    dispatch(updateRecord('clubTasks', task, nextAction.fields));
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
      {nextAction && (
        <Button
          label={nextAction.label}
          aria-label={`${nextAction.label}: ${task.title}`}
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
