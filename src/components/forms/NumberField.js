import ParsedField from './ParsedField';
import { formatNumberInput, parseNumberInput } from '../../domain/fieldInput';

/** Holds an integer within `limits` (`{minimum, maximum}`), or null. */
const NumberField = ({ limits, ...fieldProps }) => (
  <ParsedField
    inputMode="numeric"
    parseText={(text) => parseNumberInput(text, limits)}
    formatValue={formatNumberInput}
    {...fieldProps}
  />
);

export default NumberField;
