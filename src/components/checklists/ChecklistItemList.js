import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, { reorderItems } from 'react-native-reorderable-list';
import { useDispatch } from 'react-redux';

import ChecklistRow from './ChecklistRow';
import { SCREEN_GUTTER } from '../../constants/layout';
import RECORD_FIELDS from '../../constants/recordFields.json';
import { saveChecklistOrder } from '../../store/checklists';
import { deleteRecord } from '../../store/records/recordThunks';
import TextField from '../forms/TextField';
import ConfirmDialog from '../modals/ConfirmDialog';
import RecordFormSheet from '../modals/RecordFormSheet';

// A vertical threshold leaves horizontal moves to the row's swipe and to the back gesture.
const DRAG_OFFSET_RANGE = [-6, 6];

/** A checklist's `items`, which the user can reorder, edit and delete. */
const ChecklistItemList = ({ items, ...listProps }) => {
  const dispatch = useDispatch();
  const panGesture = useMemo(() => Gesture.Pan().activeOffsetY(DRAG_OFFSET_RANGE), []);
  const [itemToEdit, setItemToEdit] = useState(null);
  const [itemToDelete, setItemToDelete] = useState(null);

  const moveItem = ({ from, to }) => dispatch(saveChecklistOrder(reorderItems(items, from, to)));

  return (
    <>
      <ReorderableList
        data={items}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <ChecklistRow
            item={item}
            isFirst={index === 0}
            isLast={index === items.length - 1}
            onMove={(offset) => moveItem({ from: index, to: index + offset })}
            onEdit={() => setItemToEdit(item)}
            onDelete={() => setItemToDelete(item)}
          />
        )}
        panGesture={panGesture}
        initialNumToRender={14}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        onReorder={moveItem}
        {...listProps}
      />
      {itemToEdit && (
        <RecordFormSheet
          title="Edit item"
          table="checklistItems"
          record={itemToEdit}
          onClose={() => setItemToEdit(null)}
        >
          <TextField
            name="text"
            label="Item"
            limits={RECORD_FIELDS.checklistItems.text}
            requiredMessage="Type what to pack or check."
          />
        </RecordFormSheet>
      )}
      {itemToDelete && (
        <ConfirmDialog
          title="Delete this item?"
          message={`“${itemToDelete.text}” will be removed from this list.`}
          confirmLabel="Delete item"
          onConfirm={() => dispatch(deleteRecord('checklistItems', itemToDelete))}
          onClose={() => setItemToDelete(null)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: SCREEN_GUTTER },
});

export default ChecklistItemList;
