import { Switch } from 'react-native-paper';

import ListRow from './ListRow';
import { useTheme } from '../../contexts/ThemeContext';

const SwitchRow = ({ icon, label, hint, value, onChange }) => {
  const { colors } = useTheme();

  return (
    <ListRow
      icon={icon}
      title={label}
      subtitle={hint}
      trailing={
        <Switch aria-label={label} value={value} color={colors.primary} onValueChange={onChange} />
      }
    />
  );
};

export default SwitchRow;
