import { faCalendarDays } from '@fortawesome/free-solid-svg-icons/faCalendarDays';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { faUser } from '@fortawesome/free-solid-svg-icons/faUser';
import { useState } from 'react';
import { useDispatch } from 'react-redux';

import TaskFormSheet from './TaskFormSheet';
import { TASK_STATUSES } from '../../../constants/club';
import { canChangeTaskStatus, getAssigneeName, isTaskOverdue } from '../../../domain/club/tasks';
import { useRecord } from '../../../hooks/useRecords';
import { updateRecord } from '../../../store/records/recordThunks';
import { formatLongDate } from '../../../utils/dates';
import RowGroup from '../../cards/RowGroup';
import DeletedRecordNotice from '../../forms/DeletedRecordNotice';
import DeleteRecordDialog from '../../modals/DeleteRecordDialog';
import Sheet from '../../modals/Sheet';
import Badge from '../../ui/Badge';
import ChipGroup from '../../ui/ChipGroup';
import ListRow from '../../ui/ListRow';

/** Shows the current version of `initialTask`, and stays open if another device deletes it. */
const TaskSheet = ({ initialTask, roster, today, onClose }) => {
  const dispatch = useDispatch();
  const currentTask = useRecord('clubTasks', initialTask.id);
  const [isEditing, setIsEditing] = useState(false);
  const [isDeleting, setIsDeleting] = useState(false);
  const isDeleted = !currentTask;
  const task = currentTask ?? initialTask;
  const canChangeStatus = !isDeleted && canChangeTaskStatus(task, roster);
  const statusOption = TASK_STATUSES.find(({ value }) => value === task.status);

  return (
    <Sheet title={task.title} onClose={onClose}>
      <DeletedRecordNotice table="clubTasks" record={task} noun="task" />
      {canChangeStatus && (
        <ChipGroup
          label="Status"
          options={TASK_STATUSES}
          value={task.status}
          onChange={(status) => dispatch(updateRecord('clubTasks', task, { status }))}
        />
      )}
      <RowGroup>
        {!canChangeStatus && (
          <ListRow icon={statusOption.icon} title={statusOption.label} subtitle="Status" />
        )}
        <ListRow icon={faUser} title={getAssigneeName(task, roster)} subtitle="Assigned to" />
        {task.dueDate && (
          <ListRow
            icon={faCalendarDays}
            title={formatLongDate(task.dueDate)}
            subtitle="Due date"
            trailing={isTaskOverdue(task, today) && <Badge label="Overdue" tone="danger" />}
          />
        )}
      </RowGroup>
      {roster.isAdmin && !isDeleted && (
        <RowGroup>
          <ListRow icon={faPen} title="Edit task" onPress={() => setIsEditing(true)} />
          <ListRow
            icon={faTrashCan}
            title="Delete task"
            isDestructive
            onPress={() => setIsDeleting(true)}
          />
        </RowGroup>
      )}
      {isEditing && (
        <TaskFormSheet
          clubId={task.clubId}
          roster={roster}
          task={task}
          onClose={() => setIsEditing(false)}
        />
      )}
      {isDeleting && (
        <DeleteRecordDialog
          table="clubTasks"
          record={task}
          noun="task"
          message="It's removed for every member."
          onDeleted={onClose}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </Sheet>
  );
};

export default TaskSheet;
