import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { useState } from 'react';

import { LEDGER_CATEGORIES, LEDGER_KINDS } from '../../../constants/club';
import RECORD_FIELDS from '../../../constants/recordFields.json';
import { getMemberName } from '../../../domain/club/members';
import { getToday } from '../../../utils/dates';
import RowGroup from '../../cards/RowGroup';
import ChoiceField from '../../forms/ChoiceField';
import DateField from '../../forms/DateField';
import DeletedRecordNotice from '../../forms/DeletedRecordNotice';
import MoneyField from '../../forms/MoneyField';
import SelectField from '../../forms/SelectField';
import TextField from '../../forms/TextField';
import DeleteRecordDialog from '../../modals/DeleteRecordDialog';
import RecordFormSheet from '../../modals/RecordFormSheet';
import ListRow from '../../ui/ListRow';

const MIN_AMOUNT = 0.01;

const LedgerEntryFormSheet = ({ club, roster, entry, onSaved, onClose }) => {
  const [isDeleting, setIsDeleting] = useState(false);

  return (
    <RecordFormSheet
      title={entry ? 'Edit entry' : 'New entry'}
      subtitle={entry ? `Recorded by ${getMemberName(roster, entry.createdBy)}` : club.name}
      table="ledgerEntries"
      record={entry}
      newRecordValues={{
        clubId: club.id,
        createdBy: roster.userId,
        kind: 'income',
        category: 'other',
        date: getToday(),
      }}
      onSaved={onSaved}
      onClose={onClose}
    >
      <DeletedRecordNotice table="ledgerEntries" record={entry} noun="entry" />
      <ChoiceField name="kind" label="Type" options={LEDGER_KINDS} isLabelHidden />
      <MoneyField
        name="amount"
        label="Amount"
        currency={club.currency}
        minimum={MIN_AMOUNT}
        requiredMessage="Enter the amount."
      />
      <TextField name="note" label="Description" limits={RECORD_FIELDS.ledgerEntries.note} />
      <SelectField name="category" label="Category" options={LEDGER_CATEGORIES} />
      <DateField name="date" label="Date" />
      {entry && (
        <RowGroup>
          <ListRow
            icon={faTrashCan}
            title="Delete entry"
            isDestructive
            onPress={() => setIsDeleting(true)}
          />
        </RowGroup>
      )}
      {isDeleting && (
        <DeleteRecordDialog
          table="ledgerEntries"
          record={entry}
          noun="entry"
          message="The club's balance changes to match."
          onDeleted={onClose}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </RecordFormSheet>
  );
};

export default LedgerEntryFormSheet;
