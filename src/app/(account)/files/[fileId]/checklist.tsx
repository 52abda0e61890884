import { useLocalSearchParams } from 'expo-router';

import { ChecklistScreen } from '@/screens/checklist/ChecklistScreen';

export default function ChecklistRoute() {
  const { fileId } = useLocalSearchParams<{ fileId: string }>();
  return <ChecklistScreen fileId={fileId} />;
}
