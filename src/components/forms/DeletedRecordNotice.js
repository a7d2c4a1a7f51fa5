import { useRecord } from '../../hooks/useRecords';
import Notice from '../ui/Notice';

/** Warns in a form when the edited `record` no longer exists. `noun` names it: "entry". */
const DeletedRecordNotice = ({ table, record, noun }) => {
  const currentRecord = useRecord(table, record?.id);
  if (!record || currentRecord) return null;

  return (
    <Notice tone="danger">
      {`This ${noun} was deleted on another device, so changes to it can't be saved.`}
    </Notice>
  );
};

export default DeletedRecordNotice;
