import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { useHasOverlay } from '../../contexts/OverlayContext';

/** Renders every Overlay above `children`, and hides `children` from screen readers meanwhile. */
const OverlayHost = ({ children }) => (
  <View style={styles.layer}>
    <Portal.Host>
      <View aria-hidden={useHasOverlay()} collapsable={false} style={styles.layer}>
        {children}
      </View>
    </Portal.Host>
  </View>
);

const styles = StyleSheet.create({
  layer: { flex: 1, overflow: 'hidden' },
});

export default OverlayHost;
