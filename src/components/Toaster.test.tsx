import { act, render, screen, within } from '@testing-library/react-native';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { toast } from 'sonner-native';

import { RootToaster, SheetToaster } from './Toaster';

function Layout({ isSheetOpen }: { isSheetOpen: boolean }) {
  return (
    <GestureHandlerRootView>
      <View testID="sheet">{isSheetOpen && <SheetToaster />}</View>
      <RootToaster />
    </GestureHandlerRootView>
  );
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => act(() => void toast.dismiss()));

it('shows a toast only in the open sheet', () => {
  render(<Layout isSheetOpen />);

  act(() => void toast.error('Not saved'));

  expect(within(screen.getByTestId('sheet')).getByText('Not saved')).toBe(screen.getByText('Not saved'));
});

it('keeps a toast after its sheet has closed', () => {
  render(<Layout isSheetOpen />);
  act(() => void toast.error('Not saved'));

  screen.rerender(<Layout isSheetOpen={false} />);

  expect(screen.getByText('Not saved')).toBeOnTheScreen();
});
