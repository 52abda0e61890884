import { useLocalSearchParams } from 'expo-router';

import { FileLoader } from '@/components/FileLoader';
import { DetailsScreen } from '@/screens/recordDetails/DetailsScreen';

export default function DetailsRoute() {
  const { fileId } = useLocalSearchParams<{ fileId: string }>();
  return <FileLoader fileId={fileId}>{(file) => <DetailsScreen file={file} />}</FileLoader>;
}
