import { DOCUMENT_TYPES } from '../../../constants/club';
import RECORD_FIELDS from '../../../constants/recordFields.json';
import { describeDocumentFile } from '../../../domain/club/documents';
import RowGroup from '../../cards/RowGroup';
import TextField from '../../forms/TextField';
import RecordFormSheet from '../../modals/RecordFormSheet';
import ListRow from '../../ui/ListRow';

/** Renames `document`, or uploads the imported file that `newDocumentValues` describes. */
const DocumentFormSheet = ({ document, newDocumentValues, onClose }) => {
  const file = document ?? newDocumentValues;

  return (
    <RecordFormSheet
      title={document ? 'Rename' : 'New document'}
      saveLabel={document ? 'Save' : 'Upload'}
      table="clubDocuments"
      record={document}
      newRecordValues={newDocumentValues}
      onClose={onClose}
    >
      <TextField
        name="title"
        label="Title"
        limits={RECORD_FIELDS.clubDocuments.title}
        requiredMessage="Give the document a title."
      />
      <RowGroup>
        <ListRow
          icon={DOCUMENT_TYPES[file.mime].icon}
          title={describeDocumentFile(file)}
          subtitle="Every member can open it"
        />
      </RowGroup>
    </RecordFormSheet>
  );
};

export default DocumentFormSheet;
