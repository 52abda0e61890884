import { useLocalSearchParams } from 'expo-router';

import { FileLoader } from '@/components/FileLoader';
import { FileDetailScreen } from '@/screens/fileDetail/FileDetailScreen';

export default function FileDetailRoute() {
  const { fileId } = useLocalSearchParams<{ fileId: string }>();
  return <FileLoader fileId={fileId}>{(file) => <FileDetailScreen file={file} />}</FileLoader>;
}
