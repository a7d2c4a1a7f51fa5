import InputOptionToggle from './InputOptionToggle';
import { getInputType } from '../../domain/setupInputs';
import ParsedField from '../forms/ParsedField';
import SuggestionField from '../forms/SuggestionField';

/** The input for one of SETUP_FIELDS. Suggestions start with the values of `earlierSetups`. */
const SetupValueField = ({ field, units, earlierSetups }) => {
  const { readStored, buildStored, options, ...inputProps } = getInputType(field, units);
  const name = `inputs.${field.key}`;
  const fieldProps = {
    ...inputProps,
    name: `${name}.value`,
    label: field.shortLabel,
    'aria-label': field.label,
  };

  if (field.suggestions) {
    const earlierValues = earlierSetups.map(({ values }) => values[field.key]).filter(Boolean);
    return (
      <SuggestionField
        {...fieldProps}
        suggestions={[...earlierValues.map(String), ...field.suggestions]}
      />
    );
  }

  return (
    <ParsedField
      {...fieldProps}
      trailing={
        options && (
          <InputOptionToggle name={name} label={`${field.label} options`} options={options} />
        )
      }
    />
  );
};

export default SetupValueField;
