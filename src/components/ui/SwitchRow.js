import { Switch } from 'react-native-paper';

import ListRow from './ListRow';
import { useTheme } from '../../contexts/ThemeContext';

/** The whole row takes a tap, because the native switch is smaller than a touch target. */
const SwitchRow = ({ icon, label, hint, value, onChange }) => {
  const { colors } = useTheme();

  return (
    <ListRow
      accessible={false}
      focusable={false}
      role="none"
      icon={icon}
      title={label}
      subtitle={hint}
      trailing={
        // The native switch ignores aria-label.
        <Switch
          accessibilityLabel={label}
          value={value}
          color={colors.primary}
          onValueChange={onChange}
        />
      }
      onPress={() => onChange(!value)}
    />
  );
};

export default SwitchRow;
