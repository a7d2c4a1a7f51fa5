import RECORD_FIELDS from '../../constants/recordFields.json';
import TextField from '../forms/TextField';
import RecordFormSheet from '../modals/RecordFormSheet';

const TemplateFormSheet = ({ template, onSaved, onClose }) => (
  <RecordFormSheet
    title={template ? 'Rename template' : 'New template'}
    table="checklistTemplates"
    record={template}
    onSaved={onSaved}
    onClose={onClose}
  >
    <TextField
      name="name"
      label="Name"
      placeholder="Club night"
      hint="You can copy a template into any event's checklist."
      limits={RECORD_FIELDS.checklistTemplates.name}
      requiredMessage="Give the template a name."
    />
  </RecordFormSheet>
);

export default TemplateFormSheet;
