import { useLocalSearchParams } from 'expo-router';

import { FileLoader } from '@/components/FileLoader';
import { SealScreen } from '@/screens/seal/SealScreen';

export default function SealRoute() {
  const { fileId } = useLocalSearchParams<{ fileId: string }>();
  return <FileLoader fileId={fileId}>{(file) => <SealScreen file={file} />}</FileLoader>;
}
