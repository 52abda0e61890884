import { useLocalSearchParams } from 'expo-router';

import { FileLoader } from '@/components/FileLoader';
import { AcknowledgeScreen } from '@/screens/acknowledge/AcknowledgeScreen';

export default function AcknowledgeRoute() {
  const { fileId } = useLocalSearchParams<{ fileId: string }>();
  return <FileLoader fileId={fileId}>{(file) => <AcknowledgeScreen file={file} />}</FileLoader>;
}
