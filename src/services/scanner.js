import { CameraView } from 'expo-camera';

const ScannerView = ({ isTorchOn, onScan, style }) => (
  <CameraView enableTorch={isTorchOn} style={style} onBarcodeScanned={({ data }) => onScan(data)} />
);

const scanner = { ScannerView };

export default scanner;
