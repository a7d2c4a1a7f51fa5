import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { CARD_PADDING, SPACING } from '../../constants/layout';
import RECORD_FIELDS from '../../constants/recordFields.json';
import { appendPart } from '../../domain/garage/logValues';
import FieldFrame from '../forms/FieldFrame';
import SuggestionChips from '../forms/SuggestionChips';
import TextField from '../forms/TextField';
import Button from '../ui/Button';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

const LABEL = 'Parts used';
const MAX_PART_COUNT = RECORD_FIELDS.maintenanceLogs.parts.maxItems;
// The server gives a part's name the type of a title.
const PART_LIMITS = RECORD_FIELDS.maintenanceLogs.title;

const validatePartCount = (newPart, { parts }) =>
  appendPart(parts, newPart).length <= MAX_PART_COUNT ||
  `An entry can list up to ${MAX_PART_COUNT} parts.`;

/** Edits the form's `parts`. `newPart` holds the typed part, which the form appends on saving. */
const PartsField = ({ suggestions }) => {
  const { setValue, trigger: validateField } = useFormContext();
  const {
    field: { value: parts, onChange },
  } = useController({ name: 'parts' });
  const newPart = useWatch({ name: 'newPart' });

  const addPart = (part) => {
    onChange(appendPart(parts, part));
    setValue('newPart', null, { shouldValidate: true });
  };

  const addTypedPart = async () => {
    if (await validateField('newPart')) addPart(newPart);
  };

  return (
    <FieldFrame label={LABEL}>
      {parts.length > 0 && (
        <View style={styles.parts}>
          {parts.map((part) => (
            <Button
              key={part}
              label={part}
              aria-label={`Remove ${part}`}
              icon={faXmark}
              variant="outline"
              isPill
              style={styles.part}
              onPress={() => onChange(parts.filter((otherPart) => otherPart !== part))}
            />
          ))}
        </View>
      )}
      <View>
        <TextField
          name="newPart"
          aria-label={LABEL}
          placeholder="Part name or number"
          limits={PART_LIMITS}
          validate={validatePartCount}
          trailing={
            <Touchable
              aria-label="Add part"
              disabled={!newPart}
              style={styles.addButton}
              onPress={addTypedPart}
            >
              <Text variant="control" color="primary">
                Add
              </Text>
            </Touchable>
          }
          {...(newPart && { onSubmitEditing: addTypedPart })}
        />
        {parts.length < MAX_PART_COUNT && (
          <SuggestionChips
            suggestions={suggestions.filter((suggestion) => !parts.includes(suggestion))}
            query={newPart?.text ?? newPart ?? ''}
            onPick={addPart}
          />
        )}
      </View>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  parts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  part: { maxWidth: '100%' },
  addButton: { paddingHorizontal: CARD_PADDING },
});

export default PartsField;
