import { useClosePublicScreen } from '@/hooks/useClosePublicScreen';
import { ScannerScreen } from '@/screens/scanner/ScannerScreen';

export default function ScanRoute() {
  return <ScannerScreen onClose={useClosePublicScreen()} />;
}
