import RECORD_FIELDS from '../../constants/recordFields.json';
import TextField from '../forms/TextField';

const ClubNameField = () => (
  <TextField
    name="name"
    label="Club name"
    limits={RECORD_FIELDS.clubs.name}
    requiredMessage="Give the club a name."
    autoCapitalize="words"
  />
);

export default ClubNameField;
