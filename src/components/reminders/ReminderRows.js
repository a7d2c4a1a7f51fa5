import { useNavigation } from '@react-navigation/native';

import ReminderRow from './ReminderRow';
import ReminderSheets from './ReminderSheets';
import useReminderActions from './useReminderActions';
import useReminderItems from '../../hooks/useReminderItems';
import { formatNumber } from '../../utils/numbers';
import RowGroup from '../cards/RowGroup';
import ListRow from '../ui/ListRow';

const MAX_DUE_ROW_COUNT = 4;
const MAX_OPEN_ROW_COUNT = 20;

/** A card of the open reminders of `carId` or `gearId`, or with neither, of the whole account. */
const ReminderRows = ({ carId, gearId, isDueOnly = false }) => {
  const navigation = useNavigation();
  const actions = useReminderActions();
  const items = useReminderItems().filter(
    ({ reminder, state }) =>
      (isDueOnly ? state === 'fired' : !reminder.resolution) &&
      (!carId || reminder.carId === carId) &&
      (!gearId || reminder.gearId === gearId),
  );
  const visibleItems = items.slice(0, isDueOnly ? MAX_DUE_ROW_COUNT : MAX_OPEN_ROW_COUNT);
  const hiddenCount = items.length - visibleItems.length;

  return (
    <>
      {items.length > 0 && (
        <RowGroup>
          {visibleItems.map((item) => (
            <ReminderRow
              key={item.id}
              item={item}
              actions={actions}
              hasSubjectName={!carId && !gearId}
            />
          ))}
          {hiddenCount > 0 && (
            <ListRow
              title={`${formatNumber(hiddenCount)} more${isDueOnly ? ' due' : ''}`}
              hasChevron
              onPress={() => navigation.navigate('Reminders')}
            />
          )}
        </RowGroup>
      )}
      <ReminderSheets actions={actions} />
    </>
  );
};

export default ReminderRows;
