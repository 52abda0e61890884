import { nativeNetwork } from '../../tests/support/native/network';

import { connectivity } from './connectivity';

it('reports a change even if the system says that it is offline', () => {
  const listener = jest.fn();
  connectivity.subscribe(listener);

  nativeNetwork.emit('onNetworkStateChanged', { isConnected: false, isInternetReachable: false });

  expect(listener.mock.calls).toEqual([[]]);
});

it('reports nothing after unsubscribing', () => {
  const listener = jest.fn();
  const unsubscribe = connectivity.subscribe(listener);

  unsubscribe();
  nativeNetwork.emit('onNetworkStateChanged', { isConnected: true });

  expect(listener).not.toHaveBeenCalled();
});
