import { useLocalSearchParams } from 'expo-router';

import { VerdictScreen } from '@/screens/verdict/VerdictScreen';

export default function VerifyRoute() {
  // expo-router hands over a link's fragment as the param `#`.
  const params = useLocalSearchParams<{ '#'?: string; pdfId?: string; origin?: 'scanner' }>();
  return <VerdictScreen fragment={params['#']} pdfId={params.pdfId} isFromScanner={params.origin === 'scanner'} />;
}
