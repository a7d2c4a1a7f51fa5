import ParsedField from './ParsedField';
import { formatNumberInput, parseNumberInput } from '../../domain/fieldInput';

/** Holds a number within `limits` (`{minimum, maximum}`), or null. */
const NumberField = ({ limits, decimalCount = 0, ...fieldProps }) => (
  <ParsedField
    inputMode={decimalCount > 0 ? 'decimal' : 'numeric'}
    parseText={(text) => parseNumberInput(text, { ...limits, decimalCount })}
    formatValue={(value) => formatNumberInput(value, { maximumFractionDigits: decimalCount })}
    {...fieldProps}
  />
);

export default NumberField;
