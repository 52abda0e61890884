import { addNetworkStateListener } from 'expo-network';

import type { Connectivity } from './types';

export const connectivity: Connectivity = {
  subscribe(listener) {
    const subscription = addNetworkStateListener(() => listener());
    return () => subscription.remove();
  },
};
