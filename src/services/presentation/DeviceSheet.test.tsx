import { act, render, screen } from '@testing-library/react-native';
import { Platform, Text } from 'react-native';

import { DeviceSheet } from './DeviceSheet';

function renderOpenSheet(isDismissible: boolean) {
  const handlers = { onClose: jest.fn(), onClosed: jest.fn() };
  render(
    <DeviceSheet isOpen isDismissible={isDismissible} label="Details" backgroundColor="white" {...handlers}>
      <Text>Note</Text>
    </DeviceSheet>,
  );
  return handlers;
}

/** Sends the events of the native view, which is the innermost element with such a handler. */
function dismissNatively() {
  const eventName = Platform.OS === 'ios' ? 'onIsPresentedChange' : 'onDismissRequest';
  const props = screen.UNSAFE_root.findAll((element) => eventName in element.props).at(-1)?.props;
  act(() => {
    props?.[eventName]({ nativeEvent: { isPresented: false } });
    if (Platform.OS === 'ios') props?.onDismiss();
  });
}

it('reports a dismissal by the user', () => {
  const { onClose } = renderOpenSheet(true);

  dismissNatively();

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('does not report the dismissal of a sheet that is not dismissible', () => {
  const { onClosed } = renderOpenSheet(false);

  dismissNatively();

  expect(onClosed).not.toHaveBeenCalled();
});

it('presents a sheet that is not dismissible again', () => {
  renderOpenSheet(false);

  dismissNatively();

  expect(screen.getByText('Note')).toBeOnTheScreen();
});
