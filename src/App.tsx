import { ExpoRoot } from 'expo-router';

import { ServicesContext } from '@/contexts/ServicesContext';
import '@/lang';
import type { Services } from '@/services/types';

const routes = require.context('./app');

export function App({ services }: { services: Services }) {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  );
}
