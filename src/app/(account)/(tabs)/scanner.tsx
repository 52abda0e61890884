import { ScannerScreen } from '@/screens/scanner/ScannerScreen';

export default function ScannerRoute() {
  return <ScannerScreen />;
}
