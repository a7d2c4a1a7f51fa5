import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { CARD_PADDING, RADIUS, SPACING } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import ArtworkBackdrop from '../artwork/ArtworkBackdrop';
import Photo from '../photos/Photo';
import Touchable from '../ui/Touchable';

/** A large card that shows `photoPath`, or else `artwork`, under a gradient and three slots. */
const PhotoCard = ({
  photoPath,
  artwork,
  palette,
  topStart,
  topEnd,
  bottom,
  style,
  ...containerProps
}) => {
  const { colors, isDark } = useTheme();
  const Container = containerProps.onPress ? Touchable : View;

  return (
    <Container style={[styles.card, style]} {...containerProps}>
      <ArtworkBackdrop palette={palette} hasStripes />
      {photoPath && <Photo path={photoPath} isTransparent style={StyleSheet.absoluteFill} />}
      <LinearGradient
        colors={[colors.scrimClear, colors.scrimStrong]}
        locations={[0.5, 1]}
        // At night the gradient ends in nearly the screen's color, so the edge needs an outline.
        style={[
          StyleSheet.absoluteFill,
          isDark && [styles.outline, { borderColor: colors.border }],
        ]}
      />
      {!photoPath && <View style={[StyleSheet.absoluteFill, styles.artwork]}>{artwork}</View>}
      <View style={styles.topRow}>
        <View style={styles.topStart}>{topStart}</View>
        {topEnd}
      </View>
      <View>{bottom}</View>
    </Container>
  );
};

const styles = StyleSheet.create({
  card: {
    aspectRatio: 1.42,
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.lg,
    paddingVertical: CARD_PADDING,
    borderRadius: RADIUS.photoCard,
    overflow: 'hidden',
  },
  outline: { borderWidth: 1, borderRadius: RADIUS.photoCard },
  artwork: { alignItems: 'center', justifyContent: 'center' },
  topRow: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  topStart: { flex: 1, flexDirection: 'row', gap: 6 },
});

export default PhotoCard;
