import { fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, TextInput, type HostInstance } from 'react-native';

import { FormScrollView } from './FormScrollView';

const scrollTo = jest.mocked(ScrollView.prototype.scrollTo);

function renderFocusedInput(top: number) {
  const input: Pick<HostInstance, 'measureLayout'> = {
    measureLayout: (_ancestor, onSuccess) => onSuccess(0, top, 300, 24),
  };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input as HostInstance);
  jest.mocked(ScrollView.prototype.getNativeScrollRef).mockReturnValue({} as HostInstance);
  render(<FormScrollView testID="form" />);
}

function resizeViewport(height: number) {
  fireEvent(screen.getByTestId('form'), 'layout', { nativeEvent: { layout: { height } } });
}

function showKeyboard() {
  DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 300 } });
}

beforeEach(() => {
  DeviceEventEmitter.emit('keyboardDidHide', {});
  scrollTo.mockClear();
});

it('scrolls to an input that is below the viewport when the keyboard has appeared', () => {
  renderFocusedInput(500);
  resizeViewport(300);

  showKeyboard();

  expect(scrollTo.mock.calls).toEqual([[{ y: 256 }]]);
});

it('scrolls to the input when the viewport shrinks after the keyboard has appeared', () => {
  renderFocusedInput(500);
  resizeViewport(600);
  showKeyboard();

  resizeViewport(300);

  expect(scrollTo.mock.calls).toEqual([[{ y: 256 }]]);
});

it('does not scroll while the input is in view', () => {
  renderFocusedInput(500);
  resizeViewport(300);
  fireEvent.scroll(screen.getByTestId('form'), { nativeEvent: { contentOffset: { y: 400 } } });

  showKeyboard();

  expect(scrollTo).not.toHaveBeenCalled();
});
