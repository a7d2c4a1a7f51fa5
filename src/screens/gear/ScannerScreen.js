import { faCamera } from '@fortawesome/free-solid-svg-icons/faCamera';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import GearFormSheet from '../../components/gear/GearFormSheet';
import ScannerCamera from '../../components/gear/ScannerCamera';
import Header from '../../components/layout/Header';
import Screen from '../../components/layout/Screen';
import ScreenScrollView from '../../components/layout/ScreenScrollView';
import EmptyView from '../../components/ui/EmptyView';
import ErrorView from '../../components/ui/ErrorView';
import LoadingView from '../../components/ui/LoadingView';
import { useServices } from '../../contexts/ServicesContext';
import useCameraPermission from '../../hooks/useCameraPermission';
import useIsAppActive from '../../hooks/useIsAppActive';
import { useIsTableLoaded, useRecords } from '../../hooks/useRecords';
import useThemedStyles from '../../hooks/useThemedStyles';

const ScannerScreen = ({ navigation }) => {
  const styles = useThemedStyles(buildStyles);
  const { system } = useServices();
  const permission = useCameraPermission();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const items = useRecords('gearItems');
  const isLoaded = useIsTableLoaded('gearItems');
  const [scannedCode, setScannedCode] = useState(null);
  const [isAdding, setIsAdding] = useState(false);
  const [hasCameraError, setHasCameraError] = useState(false);
  const isCameraOn = permission === 'granted' && isFocused && isAppActive && !isAdding;

  const openItem = (gearId) => navigation.navigate('GearItem', { gearId });

  const handleScan = (code) => {
    const knownItem = items.find((item) => item.code === code);
    setScannedCode(code);
    if (knownItem) openItem(knownItem.id);
    else setIsAdding(true);
  };

  const renderBlockingState = () => {
    if (permission === 'denied') {
      return (
        <EmptyView
          icon={faCamera}
          title="Camera access is off"
          message="Rostrum needs the camera to read gear labels and barcodes. Allow it in your phone's settings, then come back."
          action={{ label: 'Open settings', onPress: system.openSettings }}
        />
      );
    }
    if (hasCameraError) {
      return (
        <ErrorView
          title="The camera didn't start"
          message="Another app may be using it. Close that app and try again."
          onRetry={() => setHasCameraError(false)}
        />
      );
    }
    // Before the first sync ends, a known code would be taken for a new one.
    return isLoaded ? null : <LoadingView />;
  };
  const blockingState = renderBlockingState();

  return (
    <Screen header={<Header title="Scan gear" />}>
      {blockingState ? (
        <ScreenScrollView>{blockingState}</ScreenScrollView>
      ) : (
        <View style={styles.cameraArea}>
          {isCameraOn && (
            <ScannerCamera
              previousCode={scannedCode}
              onScan={handleScan}
              onError={() => setHasCameraError(true)}
            />
          )}
        </View>
      )}
      {isAdding && (
        <GearFormSheet
          scannedCode={scannedCode}
          onSaved={openItem}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Screen>
  );
};

const buildStyles = ({ colors }) => ({
  cameraArea: { flex: 1, backgroundColor: colors.black },
});

export default ScannerScreen;
