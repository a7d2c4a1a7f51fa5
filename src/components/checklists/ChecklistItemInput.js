import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import RECORD_FIELDS from '../../constants/recordFields.json';
import { parseTextInput } from '../../domain/fieldInput';
import { appendChecklistItems } from '../../store/checklists';
import FieldFrame from '../forms/FieldFrame';
import IconButton from '../ui/IconButton';
import TextInput from '../ui/TextInput';

/** Appends items to the checklist of `parent`. The keyboard stays open for the next item. */
const ChecklistItemInput = ({ parent, onAdded }) => {
  const dispatch = useDispatch();
  const [{ text, errorMessage }, setInput] = useState({ text: '' });

  const handleSubmit = () => {
    const result = parseTextInput(text, RECORD_FIELDS.checklistItems.text);
    if (!result.value) {
      setInput({ text, errorMessage: result.errorMessage ?? 'Type what to pack or check.' });
      return;
    }
    const addedCount = dispatch(appendChecklistItems(parent, [result.value]));
    if (addedCount === 0) {
      setInput({ text, errorMessage: "That's already on the list." });
      return;
    }
    setInput({ text: '' });
    onAdded();
  };

  return (
    <FieldFrame errorMessage={errorMessage} style={styles.field}>
      <TextInput
        aria-label="New item"
        placeholder="Add an item"
        value={text}
        hasError={Boolean(errorMessage)}
        enterKeyHint="next"
        submitBehavior="submit"
        trailing={
          <IconButton
            icon={faPlus}
            label="Add item"
            color="onHighlight"
            backgroundColor="highlight"
            onPress={handleSubmit}
          />
        }
        onChangeText={(newText) => setInput({ text: newText })}
        onSubmitEditing={handleSubmit}
      />
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  field: { flex: 1 },
});

export default ChecklistItemInput;
