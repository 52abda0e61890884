import { AppState } from 'react-native';

import type { Unsubscribe } from '@/services/types';

import { subscribeToLiveEvents } from './liveEvents';
import type { Workspace } from './workspace';

const POLL_INTERVAL_MS = 60_000;

/** Syncs at once when the app or the network returns, and listens for changes in the foreground. */
export function startForegroundSync(workspace: Workspace): Unsubscribe {
  const { services, engine, capture, purchases } = workspace;
  let stopLiveUpdates: Unsubscribe | undefined;

  // An unsubmitted receipt stays with the store, so the next attempt finds it again.
  const ignorePurchaseFailure = () => undefined;

  function pauseSync(): void {
    stopLiveUpdates?.();
    stopLiveUpdates = undefined;
  }

  function resumeSync(): void {
    pauseSync();
    capture.recoverOriginals().catch(services.crashReporter.reportError);
    void engine.syncNow();
    purchases.restore().catch(ignorePurchaseFailure);
    if (AppState.currentState === 'background') return;
    const unsubscribeFromEvents = subscribeToLiveEvents(workspace);
    const pollTimer = setInterval(() => engine.requestPull(), POLL_INTERVAL_MS);
    stopLiveUpdates = () => {
      unsubscribeFromEvents();
      clearInterval(pollTimer);
    };
  }

  resumeSync();
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') resumeSync();
    if (appState === 'background') pauseSync();
  });
  const unsubscribeFromConnectivity = services.connectivity.subscribe(resumeSync);
  const unsubscribeFromBilling = services.billing.subscribe((receipt) => {
    purchases.submitReceipt(receipt).catch(ignorePurchaseFailure);
  });

  return () => {
    pauseSync();
    appStateSubscription.remove();
    unsubscribeFromConnectivity();
    unsubscribeFromBilling();
  };
}
