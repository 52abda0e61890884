import { useLocalSearchParams } from 'expo-router';

import { RoomsScreen } from '@/screens/rooms/RoomsScreen';

export default function RoomsRoute() {
  const { fileId } = useLocalSearchParams<{ fileId: string }>();
  return <RoomsScreen fileId={fileId} />;
}
