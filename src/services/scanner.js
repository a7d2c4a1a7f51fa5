import { Camera, CameraView } from 'expo-camera';

const SCANNER_SETTINGS = {
  barcodeTypes: ['qr', 'datamatrix', 'ean13', 'ean8', 'upc_a', 'upc_e', 'code128', 'code39'],
};

/** Returns the same text for one printed code on both platforms. */
const readCode = ({ type, data, raw }) => {
  // On Android, `data` is a display value that omits parts of a structured code such as "tel:".
  const code = raw ?? data ?? '';
  // A UPC-A code is an EAN-13 code with a leading zero, and may be reported in either form.
  return type === 'ean13' ? code.replace(/^0(?=\d{12}$)/, '') : code;
};

/** The camera runs while this is mounted, and calls `onScan(code)` for every frame with a code. */
const ScannerView = ({ isTorchOn, onScan, onError, style }) => (
  <CameraView
    enableTorch={isTorchOn}
    barcodeScannerSettings={SCANNER_SETTINGS}
    style={style}
    onBarcodeScanned={(result) => onScan(readCode(result))}
    onMountError={onError}
  />
);

const scanner = {
  ScannerView,
  hasPermission: async () => (await Camera.getCameraPermissionsAsync()).granted,
  /** Shows the system prompt if the platform still allows it. Resolves to whether it is granted. */
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
};

export default scanner;
