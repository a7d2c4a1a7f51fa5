import { faFileLines } from '@fortawesome/free-solid-svg-icons/faFileLines';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';

import RowGroup from '../cards/RowGroup';
import IconButton from '../ui/IconButton';
import ListRow from '../ui/ListRow';
import Notice from '../ui/Notice';

const WRONG_SOURCE_HINT = ' If the file is from another source, open it again and choose that one.';

/** Shows a file or a pasted text. With `canEdit`, it offers `onEdit` as the way to fix an error. */
const AttachmentCard = ({
  attachment: { name, sourceName },
  errorMessage,
  canEdit,
  onEdit,
  onRemove,
}) => (
  <>
    <RowGroup>
      <ListRow
        icon={faFileLines}
        title={name}
        subtitle={sourceName}
        trailing={
          <IconButton
            icon={faXmark}
            label={`Remove ${name}`}
            color="secondaryText"
            onPress={onRemove}
          />
        }
      />
      {errorMessage && canEdit && (
        <ListRow icon={faPen} title="Edit as text" hasChevron onPress={onEdit} />
      )}
    </RowGroup>
    {errorMessage && (
      <Notice tone="danger">{sourceName ? errorMessage + WRONG_SOURCE_HINT : errorMessage}</Notice>
    )}
  </>
);

export default AttachmentCard;
