import ParsedField from './ParsedField';
import { parseTextInput } from '../../domain/fieldInput';

/** Holds trimmed text, or null. `limits` is the field's entry in recordFields.json. */
const TextField = ({ limits, ...fieldProps }) => (
  <ParsedField parseText={(text) => parseTextInput(text, limits)} {...fieldProps} />
);

export default TextField;
