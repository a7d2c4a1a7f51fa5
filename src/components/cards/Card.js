import { View } from 'react-native';

import { CARD_PADDING, RADIUS, SPACING } from '../../constants/layout';
import useThemedStyles from '../../hooks/useThemedStyles';
import Touchable from '../ui/Touchable';

const Card = ({ style, ...containerProps }) => {
  const styles = useThemedStyles(buildStyles);
  const Container = containerProps.onPress ? Touchable : View;

  return <Container style={[styles.card, style]} {...containerProps} />;
};

const buildStyles = ({ colors }) => ({
  card: {
    gap: SPACING.md,
    padding: CARD_PADDING,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
});

export default Card;
