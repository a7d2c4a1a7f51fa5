import { faBarcode } from '@fortawesome/free-solid-svg-icons/faBarcode';
import { groupSort } from 'd3-array';
import { useMemo, useState } from 'react';

import { GEAR_CATEGORIES } from '../../constants/gear';
import RECORD_FIELDS from '../../constants/recordFields.json';
import { useServices } from '../../contexts/ServicesContext';
import { buildGearCode } from '../../domain/gearCodes';
import { useRecords } from '../../hooks/useRecords';
import useThemedStyles from '../../hooks/useThemedStyles';
import ChoiceField from '../forms/ChoiceField';
import FieldFrame from '../forms/FieldFrame';
import NumberField from '../forms/NumberField';
import PhotoField from '../forms/PhotoField';
import SuggestionField from '../forms/SuggestionField';
import TextField from '../forms/TextField';
import RecordFormSheet from '../modals/RecordFormSheet';
import TextInput from '../ui/TextInput';

const LIMITS = RECORD_FIELDS.gearItems;

const listLocationsByFrequency = (items) =>
  groupSort(
    items.filter((item) => item.location),
    (group) => -group.length,
    (item) => item.location,
  );

/** Edits `item`, or creates an item in `category` that has `scannedCode` or else a new code. */
const GearFormSheet = ({ item, category, scannedCode, onSaved, onClose }) => {
  const styles = useThemedStyles(buildStyles);
  const { system } = useServices();
  const items = useRecords('gearItems');
  const locations = useMemo(() => listLocationsByFrequency(items), [items]);
  const [code] = useState(() => scannedCode ?? buildGearCode(system.createId()));

  return (
    <RecordFormSheet
      title={item ? 'Edit item' : 'New item'}
      table="gearItems"
      record={item}
      newRecordValues={{ code, category: category ?? 'parts', quantity: 1 }}
      onSaved={onSaved}
      onClose={onClose}
    >
      {scannedCode && (
        <FieldFrame label="Code" hint="Not in your gear yet. Save, and a scan will open this item.">
          <TextInput
            aria-label="Code"
            icon={faBarcode}
            value={scannedCode}
            readOnly
            style={styles.code}
          />
        </FieldFrame>
      )}
      <TextField
        name="name"
        label="Name"
        limits={LIMITS.name}
        requiredMessage="Give the item a name."
      />
      <ChoiceField name="category" label="Category" options={GEAR_CATEGORIES} />
      <NumberField
        name="quantity"
        label="Quantity"
        limits={LIMITS.quantity}
        requiredMessage="Enter how many you have, or 0."
        selectTextOnFocus
      />
      <SuggestionField
        name="location"
        label="Location"
        placeholder="Where you keep it"
        limits={LIMITS.location}
        suggestions={locations}
      />
      <TextField name="notes" label="Notes" limits={LIMITS.notes} multiline />
      <PhotoField name="photoPath" label="Photo" maxCount={1} />
    </RecordFormSheet>
  );
};

const buildStyles = ({ colors }) => ({
  code: { backgroundColor: colors.muted },
});

export default GearFormSheet;
