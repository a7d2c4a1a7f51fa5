import { faCircleHalfStroke } from '@fortawesome/free-solid-svg-icons/faCircleHalfStroke';
import { faMoon } from '@fortawesome/free-solid-svg-icons/faMoon';
import { faSun } from '@fortawesome/free-solid-svg-icons/faSun';
import { View } from 'react-native';

import ThemePreview from './ThemePreview';
import { RADIUS, SPACING } from '../../constants/layout';
import { DAY_THEME, NIGHT_THEME } from '../../constants/theme';
import useThemedStyles from '../../hooks/useThemedStyles';
import Card from '../cards/Card';
import Icon from '../ui/Icon';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

const THEME_OPTIONS = [
  { value: 'system', label: 'System', icon: faCircleHalfStroke, themes: [DAY_THEME, NIGHT_THEME] },
  { value: 'day', label: 'Day', icon: faSun, themes: [DAY_THEME] },
  { value: 'night', label: 'Night', icon: faMoon, themes: [NIGHT_THEME] },
];

const ThemeSelector = ({ value, onChange }) => {
  const styles = useThemedStyles(buildStyles);

  return (
    <Card role="radiogroup" aria-label="Theme" style={styles.options}>
      {THEME_OPTIONS.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'primary' : 'secondaryText';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            style={styles.option}
            onPress={() => onChange(option.value)}
          >
            <View style={[styles.outline, isSelected && styles.selectedOutline]}>
              <ThemePreview themes={option.themes} />
            </View>
            <View style={styles.caption}>
              <Icon icon={option.icon} size={13} color={color} />
              <Text variant="control" color={color}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </Card>
  );
};

const buildStyles = ({ colors }) => ({
  options: { flexDirection: 'row', gap: SPACING.xs, padding: 10 },
  option: { flex: 1, gap: SPACING.xs },
  outline: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: RADIUS.card },
  selectedOutline: { borderColor: colors.primary },
  caption: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
});

export default ThemeSelector;
