import { useLocalSearchParams } from 'expo-router';

import { FileLoader } from '@/components/FileLoader';
import { CompareScreen } from '@/screens/compare/CompareScreen';

export default function CompareRoute() {
  const { fileId } = useLocalSearchParams<{ fileId: string }>();
  return <FileLoader fileId={fileId}>{(file) => <CompareScreen file={file} />}</FileLoader>;
}
