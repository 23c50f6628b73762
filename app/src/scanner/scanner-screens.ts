export { RapidScanScreen } from './rapid/rapid-scan-screen';
export { ScannerScreen } from './scanner-screen';
export { TrayScreen } from './tray-screen';
