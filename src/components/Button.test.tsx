import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { Button } from './Button';

function pressButton() {
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
}

it('ignores a second press while onPress is pending', () => {
  const onPress = jest.fn(() => new Promise(() => undefined));
  render(<Button label="Save" onPress={onPress} />);

  pressButton();
  pressButton();

  expect(onPress).toHaveBeenCalledTimes(1);
});

it('accepts a press after onPress has settled', async () => {
  const onPress = jest.fn(() => Promise.resolve());
  render(<Button label="Save" onPress={onPress} />);
  await act(async () => pressButton());

  pressButton();

  expect(onPress).toHaveBeenCalledTimes(2);
});

it('is disabled while loading', () => {
  render(<Button label="Save" isLoading onPress={jest.fn()} />);

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});
