import { faCircleXmark } from '@fortawesome/free-solid-svg-icons/faCircleXmark';
import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';

import IconButton from './IconButton';
import TextInput from './TextInput';

const SearchInput = ({ label, value, onChange, ...inputProps }) => (
  <TextInput
    role="searchbox"
    aria-label={label}
    placeholder={label}
    icon={faMagnifyingGlass}
    value={value}
    autoCapitalize="none"
    autoCorrect={false}
    enterKeyHint="search"
    trailing={
      value !== '' && (
        <IconButton
          icon={faCircleXmark}
          label="Clear search"
          size={18}
          color="secondaryText"
          onPress={() => onChange('')}
        />
      )
    }
    onChangeText={onChange}
    {...inputProps}
  />
);

export default SearchInput;
