import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_GUTTER, SPACING } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { getPaletteForId } from '../../domain/palettes';
import { formatCount } from '../../utils/text';
import ArtworkBackdrop from '../artwork/ArtworkBackdrop';
import BuggyArtwork from '../artwork/BuggyArtwork';
import Photo from '../photos/Photo';
import PhotoViewer from '../photos/PhotoViewer';
import Badge from '../ui/Badge';
import Touchable from '../ui/Touchable';

const HEIGHT_TO_WIDTH_RATIO = 0.54;
const ZERO_ALPHA_SUFFIX = '00';

/** The car's cover photo, which opens the viewer, or its artwork. It fades into the brand color. */
const CarCover = ({ car }) => {
  const { colors } = useTheme();
  const height = useSafeAreaInsets().top + useWindowDimensions().width * HEIGHT_TO_WIDTH_RATIO;
  const [isViewing, setIsViewing] = useState(false);
  const { photoPaths } = car;
  const palette = getPaletteForId(car.id);
  const bottomFade = (
    <LinearGradient
      colors={[colors.brand + ZERO_ALPHA_SUFFIX, colors.brand]}
      locations={[0.6, 0.98]}
      style={StyleSheet.absoluteFill}
    />
  );

  if (photoPaths.length === 0) {
    return (
      <View style={[styles.cover, { height }]}>
        <ArtworkBackdrop palette={palette} />
        {bottomFade}
        <BuggyArtwork color={palette.body} style={styles.artwork} />
      </View>
    );
  }

  return (
    <>
      <Touchable
        aria-label="View photos"
        style={[styles.cover, { height }]}
        onPress={() => setIsViewing(true)}
      >
        <Photo path={photoPaths[0]} isTransparent style={StyleSheet.absoluteFill} />
        <LinearGradient
          colors={[colors.scrim, colors.scrimClear]}
          locations={[0, 0.4]}
          style={StyleSheet.absoluteFill}
        />
        {bottomFade}
        {photoPaths.length > 1 && (
          <Badge
            label={formatCount(photoPaths.length, 'photo')}
            tone="onPhoto"
            style={styles.count}
          />
        )}
      </Touchable>
      {isViewing && <PhotoViewer paths={photoPaths} onClose={() => setIsViewing(false)} />}
    </>
  );
};

const styles = StyleSheet.create({
  cover: { justifyContent: 'flex-end', paddingBottom: SPACING.xl },
  artwork: { width: '70%' },
  count: { alignSelf: 'flex-end', marginRight: SCREEN_GUTTER },
});

export default CarCover;
