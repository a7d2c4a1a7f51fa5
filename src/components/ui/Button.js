import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';
import { RADIUS, SPACING } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';

const VARIANTS = {
  primary: { background: 'primary', content: 'onPrimary' },
  highlight: { background: 'highlight', content: 'onHighlight' },
  outline: { background: 'surface', border: 'border', content: 'text' },
  muted: { background: 'muted', content: 'text' },
  danger: { background: 'danger', content: 'surface' },
  plain: { content: 'text' },
  solidOnBrand: { background: 'onBrand', content: 'onHighlight' },
  outlineOnBrand: { border: 'onBrandBorder', content: 'onBrand' },
  plainOnBrand: { content: 'onBrand' },
};

/** `isPill` gives the compact, rounded shape used for chips and inline actions. */
const Button = ({
  label,
  icon,
  variant = 'primary',
  isPill = false,
  isLoading = false,
  ...touchableProps
}) => {
  const { colors } = useTheme();
  const { background, border = background, content } = VARIANTS[variant];
  const surfaceColors = {
    backgroundColor: colors[background],
    borderColor: colors[border] ?? 'transparent',
  };

  return (
    <Touchable aria-label={label} aria-busy={isLoading} {...touchableProps}>
      <View style={[styles.surface, isPill && styles.pill, surfaceColors]}>
        {isLoading && <ActivityIndicator size={16} color={colors[content]} />}
        {icon && !isLoading && <Icon icon={icon} size={isPill ? 15 : 17} color={content} />}
        <Text
          variant={isPill ? 'control' : 'bodyStrong'}
          color={content}
          align="center"
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  surface: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.button,
    borderWidth: 1,
  },
  pill: { minHeight: 36, gap: 6, paddingHorizontal: 14, borderRadius: RADIUS.pill },
  label: { flexShrink: 1 },
});

export default Button;
