import { faPaperclip } from '@fortawesome/free-solid-svg-icons/faPaperclip';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import FailedChangeActions from './FailedChangeActions';
import { CARD_PADDING, SPACING } from '../../constants/layout';
import { describeChanges } from '../../domain/changeGroups';
import { useRecord } from '../../hooks/useRecords';
import { getErrorMessage } from '../../utils/errors';
import ListRow from '../ui/ListRow';
import Text from '../ui/Text';

const ICONS_BY_OPERATION = {
  insert: faPlus,
  update: faPen,
  delete: faTrashCan,
  upload: faPaperclip,
};

/** One group of `groupChanges`. A failed group also shows its reason and its actions. */
const ChangeGroupRow = ({ changes }) => {
  const [{ op, parentId, status, errorCode }] = changes;
  const session = useRecord('timingSessions', parentId);

  return (
    <>
      <ListRow icon={ICONS_BY_OPERATION[op]} {...describeChanges(changes, session?.label)} />
      {status === 'failed' && (
        <View style={styles.failure}>
          <Text variant="captionStrong" color="danger">
            {getErrorMessage(errorCode)}
          </Text>
          <FailedChangeActions changes={changes} retryLabel="Retry" discardLabel="Discard" />
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  // The left padding aligns it with the title of the ListRow.
  failure: {
    gap: SPACING.xs,
    paddingLeft: 62,
    paddingRight: CARD_PADDING,
    paddingBottom: SPACING.sm,
  },
});

export default memo(ChangeGroupRow);
