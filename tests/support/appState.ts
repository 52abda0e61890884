import { act } from 'expo-router/testing-library';
import { AppState } from 'react-native';

// The mock of `AppState` keeps the listeners of earlier tests.
beforeEach(() => jest.mocked(AppState.addEventListener).mockClear());

afterEach(() => void (AppState.currentState = 'active'));

export async function changeAppState(state: 'active' | 'background'): Promise<void> {
  AppState.currentState = state;
  const subscriptions = jest.mocked(AppState.addEventListener).mock.calls.filter(([type]) => type === 'change');
  await act(async () => subscriptions.forEach(([, listener]) => listener(state)));
}
