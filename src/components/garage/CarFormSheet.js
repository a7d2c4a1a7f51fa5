import { POWER_TYPES } from '../../constants/garage';
import RECORD_FIELDS from '../../constants/recordFields.json';
import ChoiceField from '../forms/ChoiceField';
import PhotoField from '../forms/PhotoField';
import SuggestionField from '../forms/SuggestionField';
import TextField from '../forms/TextField';
import RecordFormSheet from '../modals/RecordFormSheet';

const LIMITS = RECORD_FIELDS.cars;
const COMMON_SCALES = ['1/10', '1/8', '1/12', '1/5', '1/28'];

const CarFormSheet = ({ car, onClose }) => (
  <RecordFormSheet
    title={car ? 'Edit car' : 'New car'}
    table="cars"
    record={car}
    newRecordValues={{ powerType: 'electric' }}
    onClose={onClose}
  >
    <TextField
      name="name"
      label="Name"
      limits={LIMITS.name}
      requiredMessage="Give the car a name."
    />
    <ChoiceField name="powerType" label="Power" options={POWER_TYPES} />
    <TextField name="make" label="Make and model" limits={LIMITS.make} />
    <SuggestionField name="scale" label="Scale" limits={LIMITS.scale} suggestions={COMMON_SCALES} />
    <TextField name="chassis" label="Chassis" placeholder="4WD buggy" limits={LIMITS.chassis} />
    <PhotoField name="photoPaths" label="Photos" maxCount={LIMITS.photoPaths.maxItems} hasCover />
  </RecordFormSheet>
);

export default CarFormSheet;
