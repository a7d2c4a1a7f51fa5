import RECORD_FIELDS from '../../../constants/recordFields.json';
import DateField from '../../forms/DateField';
import DeletedRecordNotice from '../../forms/DeletedRecordNotice';
import SelectField from '../../forms/SelectField';
import TextField from '../../forms/TextField';
import RecordFormSheet from '../../modals/RecordFormSheet';

const TaskFormSheet = ({ clubId, roster, task, onSaved, onClose }) => (
  <RecordFormSheet
    title={task ? 'Edit task' : 'New task'}
    table="clubTasks"
    record={task}
    newRecordValues={{ clubId }}
    onSaved={onSaved}
    onClose={onClose}
  >
    <DeletedRecordNotice table="clubTasks" record={task} noun="task" />
    <TextField
      name="title"
      label="Task"
      placeholder="Water the track"
      limits={RECORD_FIELDS.clubTasks.title}
      requiredMessage="Say what needs doing."
    />
    <SelectField
      name="assigneeId"
      label="Assigned to"
      options={roster.members.map(({ userId, displayName }) => ({
        value: userId,
        label: displayName,
      }))}
      noneLabel="Unassigned"
    />
    <DateField name="dueDate" label="Due date" isOptional />
  </RecordFormSheet>
);

export default TaskFormSheet;
