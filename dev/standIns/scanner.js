export const createScannerStandIn = () => ({ ScannerView: () => null });
