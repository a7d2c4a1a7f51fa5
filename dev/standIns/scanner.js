import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import ArtworkBackdrop from '../../src/components/artwork/ArtworkBackdrop';
import TextInput from '../../src/components/ui/TextInput';
import { ARTWORK_PALETTES } from '../../src/constants/theme';

const FRAME_INTERVAL_MS = 100;

/** Replaces the camera image. A submitted code stays in view, and is reported in every frame. */
const CodeEntry = ({ onScan, style }) => {
  const [visibleCode, setVisibleCode] = useState(null);
  const emitFrame = useEffectEvent(() => onScan(visibleCode));

  useEffect(() => {
    if (visibleCode === null) return undefined;
    const interval = setInterval(() => emitFrame(), FRAME_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [visibleCode]);

  return (
    <View style={style}>
      <ArtworkBackdrop palette={ARTWORK_PALETTES[3]} />
      <TextInput
        aria-label="Code to scan"
        placeholder="Preview: type a code, press Enter"
        autoCapitalize="none"
        style={styles.input}
        onChangeText={() => setVisibleCode(null)}
        onSubmitEditing={({ nativeEvent }) => setVisibleCode(nativeEvent.text)}
      />
    </View>
  );
};

/**
 * Set `isPermissionGranted` to script the user's answer. `camera` holds the props of the mounted
 * ScannerView, and is null while the camera is off.
 */
export const createScannerStandIn = () => {
  const ScannerView = (props) => {
    useEffect(() => {
      scanner.camera = props;
      return () => {
        scanner.camera = null;
      };
    }, [props]);

    return <CodeEntry {...props} />;
  };

  const scanner = {
    isPermissionGranted: true,
    camera: null,
    ScannerView,
    hasPermission: async () => scanner.isPermissionGranted,
    requestPermission: async () => scanner.isPermissionGranted,
  };
  return scanner;
};

const styles = StyleSheet.create({
  input: { margin: 16 },
});
