import { useLocalSearchParams } from 'expo-router';

import { FileLoader } from '@/components/FileLoader';
import { ReportScreen } from '@/screens/report/ReportScreen';

export default function ReportRoute() {
  const { fileId } = useLocalSearchParams<{ fileId: string }>();
  return <FileLoader fileId={fileId}>{(file) => <ReportScreen file={file} />}</FileLoader>;
}
