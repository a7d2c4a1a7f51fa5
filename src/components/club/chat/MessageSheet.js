import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { useState } from 'react';

import { getMemberName } from '../../../domain/club/members';
import { formatLongDate, formatTime } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import Card from '../../cards/Card';
import RowGroup from '../../cards/RowGroup';
import DeleteRecordDialog from '../../modals/DeleteRecordDialog';
import Sheet from '../../modals/Sheet';
import ListRow from '../../ui/ListRow';
import Text from '../../ui/Text';

/** Shows a message with selectable text. Its author and the admins can delete it. */
const MessageSheet = ({ message, roster, onClose }) => {
  const [isDeleting, setIsDeleting] = useState(false);
  const { authorId, text, sentAt } = message;

  return (
    <Sheet
      title={getMemberName(roster, authorId)}
      subtitle={joinDetails(formatLongDate(sentAt), formatTime(sentAt))}
      onClose={onClose}
    >
      {Boolean(text) && (
        <Card>
          <Text selectable>{text}</Text>
        </Card>
      )}
      {(roster.isAdmin || authorId === roster.userId) && (
        <RowGroup>
          <ListRow
            icon={faTrashCan}
            title="Delete message"
            isDestructive
            onPress={() => setIsDeleting(true)}
          />
        </RowGroup>
      )}
      {isDeleting && (
        <DeleteRecordDialog
          table="messages"
          record={message}
          noun="message"
          message="It's removed for every member."
          onDeleted={onClose}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </Sheet>
  );
};

export default MessageSheet;
