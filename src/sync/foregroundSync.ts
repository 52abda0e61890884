import { AppState } from 'react-native';

import type { Unsubscribe } from '@/services/types';

import { subscribeToLiveEvents } from './liveEvents';
import type { Workspace } from './workspace';

const POLL_INTERVAL_MS = 60_000;

/** Syncs at once when the app or the network returns, and follows the server while the app is in front. */
export function startForegroundSync(workspace: Workspace): Unsubscribe {
  const { services, engine, capture, purchases } = workspace;
  let stopFollowing: Unsubscribe | undefined;

  // An unsubmitted receipt stays with the store, so the next attempt finds it again.
  const ignorePurchaseFailure = () => undefined;

  function pause(): void {
    stopFollowing?.();
    stopFollowing = undefined;
  }

  function resume(): void {
    pause();
    capture.recoverOriginals().catch(services.crashReporter.reportError);
    void engine.syncNow();
    purchases.restore().catch(ignorePurchaseFailure);
    if (AppState.currentState === 'background') return;
    const unsubscribeFromEvents = subscribeToLiveEvents(workspace);
    const pollTimer = setInterval(() => engine.requestPull(), POLL_INTERVAL_MS);
    stopFollowing = () => {
      unsubscribeFromEvents();
      clearInterval(pollTimer);
    };
  }

  resume();
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') resume();
    if (appState === 'background') pause();
  });
  const unsubscribeFromConnectivity = services.connectivity.subscribe(resume);
  const unsubscribeFromBilling = services.billing.subscribe((receipt) => {
    purchases.submitReceipt(receipt).catch(ignorePurchaseFailure);
  });

  return () => {
    pause();
    appStateSubscription.remove();
    unsubscribeFromConnectivity();
    unsubscribeFromBilling();
  };
}
