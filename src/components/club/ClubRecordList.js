import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';

import GroupedList from '../layout/GroupedList';
import AddButton from '../ui/AddButton';
import EmptyView from '../ui/EmptyView';

/**
 * The list of a club section, with its add button. `onAdd` is false for a role that cannot add.
 * Without records it shows `emptyState`, which is `{icon, title, message, addLabel}`.
 * `noMatchView` is shown when there are records, but `sections` holds none of them.
 */
const ClubRecordList = ({ hasRecords, emptyState, noMatchView, addLabel, onAdd, ...listProps }) => {
  const hasAddButton = hasRecords && Boolean(onAdd);
  const emptyView = (
    <EmptyView
      icon={emptyState.icon}
      title={emptyState.title}
      message={emptyState.message}
      action={onAdd && { label: emptyState.addLabel, icon: faPlus, onPress: onAdd }}
    />
  );

  return (
    <>
      <GroupedList
        emptyView={hasRecords ? noMatchView : emptyView}
        hasAddButton={hasAddButton}
        {...listProps}
      />
      {hasAddButton && <AddButton label={addLabel} onPress={onAdd} />}
    </>
  );
};

export default ClubRecordList;
