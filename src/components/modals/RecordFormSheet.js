import { useState } from 'react';
import { useDispatch } from 'react-redux';

import FormSheet from './FormSheet';
import { getDefaultFields, saveRecord } from '../../store/records/recordThunks';

/**
 * A FormSheet whose fields are named after the fields of `table`. It edits `record`, or creates
 * one from `newRecordValues` when `record` is undefined, then calls `onSaved(id)`.
 */
const RecordFormSheet = ({ table, record, newRecordValues, onSaved, ...sheetProps }) => {
  const dispatch = useDispatch();
  const [initialRecord] = useState(record);

  const handleSave = (values) => {
    const id = dispatch(saveRecord(table, initialRecord, values));
    onSaved?.(id);
  };

  return (
    <FormSheet
      defaultValues={initialRecord ?? { ...getDefaultFields(table), ...newRecordValues }}
      onSave={handleSave}
      {...sheetProps}
    />
  );
};

export default RecordFormSheet;
