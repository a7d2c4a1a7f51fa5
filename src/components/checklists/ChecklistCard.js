import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { faListCheck } from '@fortawesome/free-solid-svg-icons/faListCheck';
import { sort } from 'd3-array';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import ChecklistCheckbox from './ChecklistCheckbox';
import { CARD_PADDING, SPACING } from '../../constants/layout';
import { computeChecklistProgress } from '../../domain/checklists';
import useChecklistItems from '../../hooks/useChecklistItems';
import RowGroup from '../cards/RowGroup';
import Icon from '../ui/Icon';
import ListRow from '../ui/ListRow';
import ProgressBar from '../ui/ProgressBar';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

const PREVIEW_ITEM_COUNT = 3;

/** An event's checklist progress and its next open items. `onOpen` shows the whole checklist. */
const ChecklistCard = ({ eventId, onOpen }) => {
  const items = useChecklistItems({ eventId });
  // This item stays among the open ones, so that a wrong tick can be reverted.
  const [lastToggledId, setLastToggledId] = useState(null);

  if (items.length === 0) {
    return (
      <RowGroup>
        <ListRow
          icon={faListCheck}
          title="Checklist"
          subtitle="List what to pack and check"
          hasChevron
          onPress={onOpen}
        />
      </RowGroup>
    );
  }

  const progress = computeChecklistProgress(items);
  const openItemsFirst = sort(items, ({ id, done }) => done && id !== lastToggledId);

  return (
    <RowGroup>
      <Touchable aria-label={`Checklist, ${progress.text}`} style={styles.summary} onPress={onOpen}>
        <View style={styles.titleRow}>
          <Text variant="bodyStrong" style={styles.title}>
            Checklist
          </Text>
          <Text variant="caption" color="secondaryText">
            {progress.text}
          </Text>
          <Icon icon={faChevronRight} size={12} color="secondaryText" />
        </View>
        <ProgressBar label="Checklist progress" progress={progress.fraction} />
      </Touchable>
      {openItemsFirst.slice(0, PREVIEW_ITEM_COUNT).map((item) => (
        <ChecklistCheckbox key={item.id} item={item} onToggled={() => setLastToggledId(item.id)} />
      ))}
    </RowGroup>
  );
};

const styles = StyleSheet.create({
  summary: { gap: SPACING.sm, paddingHorizontal: CARD_PADDING, paddingVertical: SPACING.md },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  title: { flex: 1 },
});

export default ChecklistCard;
