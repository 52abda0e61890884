import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import { getSession, type Session, type SessionState } from '@/sync/session';

export function useSession(): Session {
  return getSession(useServices());
}

export function useSessionState(): SessionState {
  return useStore(useSession().state);
}
