import { faBolt } from '@fortawesome/free-solid-svg-icons/faBolt';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import Viewfinder from './Viewfinder';
import { RADIUS, SPACING } from '../../constants/layout';
import { useServices } from '../../contexts/ServicesContext';
import { validateScannedCode } from '../../domain/gearCodes';
import useBottomInset from '../../hooks/useBottomInset';
import useThemedStyles from '../../hooks/useThemedStyles';
import Button from '../ui/Button';
import Text from '../ui/Text';

const RESCAN_DELAY_MS = 2000;
const ERROR_DURATION_MS = 4000;

/**
 * The running camera. It calls `onScan` once per mount, with the first valid code. `previousCode`
 * is ignored at first, because it is usually still in view when the user returns from its result.
 */
const ScannerCamera = ({ previousCode, onScan, onError }) => {
  const { scanner, clock, haptics } = useServices();
  const styles = useThemedStyles(buildStyles);
  const paddingBottom = useBottomInset() + SPACING.lg;
  const hasScannedRef = useRef(false);
  const [mountTimeMs] = useState(clock.getMonotonicTimeMs);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [errorMessage, setErrorMessage] = useState(null);

  useEffect(() => {
    if (!errorMessage) return undefined;
    const timeout = setTimeout(() => setErrorMessage(null), ERROR_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [errorMessage]);

  const handleScan = (code) => {
    const isRescan =
      code === previousCode && clock.getMonotonicTimeMs() - mountTimeMs < RESCAN_DELAY_MS;
    if (hasScannedRef.current || isRescan) return;
    const validationMessage = validateScannedCode(code);
    setErrorMessage(validationMessage);
    if (validationMessage) return;
    hasScannedRef.current = true;
    haptics.playSuccess();
    onScan(code);
  };

  return (
    <>
      <scanner.ScannerView
        isTorchOn={isTorchOn}
        style={StyleSheet.absoluteFill}
        onScan={handleScan}
        onError={onError}
      />
      <View style={[styles.overlay, { paddingBottom }]}>
        <View style={styles.target}>
          <Viewfinder hasError={Boolean(errorMessage)} />
        </View>
        <View style={styles.messageArea}>
          <View style={styles.message}>
            <Text role={errorMessage ? 'alert' : undefined} color="onBrand" align="center">
              {errorMessage ?? 'Point at a gear label or a barcode'}
            </Text>
          </View>
        </View>
        <Button
          role="switch"
          aria-checked={isTorchOn}
          label="Flashlight"
          icon={faBolt}
          variant={isTorchOn ? 'highlight' : 'outlineOnBrand'}
          style={styles.torchButton}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
    </>
  );
};

const buildStyles = ({ colors }) => ({
  overlay: { flex: 1, gap: SPACING.md, padding: SPACING.lg, pointerEvents: 'box-none' },
  target: { flex: 1, justifyContent: 'center', paddingTop: 56, pointerEvents: 'none' },
  messageArea: { minHeight: 84, alignItems: 'center' },
  message: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.scrimStrong,
  },
  torchButton: {
    alignSelf: 'center',
    borderRadius: RADIUS.button,
    backgroundColor: colors.scrimStrong,
  },
});

export default ScannerCamera;
