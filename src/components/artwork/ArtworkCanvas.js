import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

/** A decorative drawing of `width` by `height` units, scaled to the available width. */
const ArtworkCanvas = ({ width, height, style, children }) => (
  <View aria-hidden style={[styles.canvas, { aspectRatio: width / height }, style]}>
    <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`} fill="none">
      {children}
    </Svg>
  </View>
);

const styles = StyleSheet.create({
  canvas: { width: '100%', alignSelf: 'center' },
});

export default ArtworkCanvas;
