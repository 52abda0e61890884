import { fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { ServicesContext } from '@/contexts/ServicesContext';
import '@/lang';
import type { Services, SheetProps } from '@/services/types';

import { MenuSheet } from './MenuSheet';

function Sheet({ label, children }: SheetProps) {
  return <View aria-label={label}>{children}</View>;
}

function renderMenu() {
  const onPress = jest.fn();
  render(
    <ServicesContext value={{ presentation: { Sheet } } as Services}>
      <MenuSheet isOpen title="File" onClose={jest.fn()} actions={[{ label: 'Rename', icon: 'pencil', onPress }]} />
    </ServicesContext>,
  );
  return { onPress };
}

function finishClosing() {
  fireEvent(screen.getByLabelText('File'), 'closed');
}

it('does not run the chosen action while the sheet is closing', () => {
  const { onPress } = renderMenu();

  fireEvent.press(screen.getByRole('button', { name: 'Rename' }));

  expect(onPress).not.toHaveBeenCalled();
});

it('runs the chosen action once, after the sheet has closed', () => {
  const { onPress } = renderMenu();
  fireEvent.press(screen.getByRole('button', { name: 'Rename' }));

  finishClosing();
  finishClosing();

  expect(onPress).toHaveBeenCalledTimes(1);
});
