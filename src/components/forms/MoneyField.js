import ParsedField from './ParsedField';
import { formatNumberInput, parseAmountInput } from '../../domain/fieldInput';

/** Holds an amount such as "12.50", or null. */
const MoneyField = ({ currency, minimum, ...fieldProps }) => (
  <ParsedField
    inputMode="decimal"
    unit={currency}
    parseText={(text) => parseAmountInput(text, { minimum })}
    formatValue={(amount) => formatNumberInput(Number(amount), { minimumFractionDigits: 2 })}
    {...fieldProps}
  />
);

export default MoneyField;
