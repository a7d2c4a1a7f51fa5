import { StyleSheet } from 'react-native';
import { Path } from 'react-native-svg';

import { useTheme } from '../../contexts/ThemeContext';
import ArtworkCanvas from '../artwork/ArtworkCanvas';

const CORNERS_PATH =
  'M4 56V28A24 24 0 0 1 28 4h28M184 4h28a24 24 0 0 1 24 24v28M236 184v28a24 24 0 0 1-24 24h-28M56 236H28a24 24 0 0 1-24-24v-28';

/** Four corner marks. Their dark outline keeps them visible on a bright camera image. */
const Viewfinder = ({ hasError }) => {
  const { colors } = useTheme();

  return (
    <ArtworkCanvas width={240} height={240} style={styles.frame}>
      <Path d={CORNERS_PATH} stroke={colors.scrim} strokeWidth={8} strokeLinecap="round" />
      <Path
        d={CORNERS_PATH}
        stroke={hasError ? colors.onBrandDanger : colors.highlight}
        strokeWidth={5}
        strokeLinecap="round"
      />
    </ArtworkCanvas>
  );
};

const styles = StyleSheet.create({
  frame: { width: '72%', pointerEvents: 'none' },
});

export default Viewfinder;
