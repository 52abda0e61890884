import { MenuView } from '@expo/ui/community/menu';
import { Stack } from 'expo-router';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import type { ComponentProps } from 'react';
import { KeyboardAvoidingView, Platform } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';

import { findButton, pressButton, typeText } from '../support/queries';
import { renderApp, renderAppOnPhone, waitForPathname } from '../support/renderApp';
import { createPhone } from '../support/testPhone';
import { createFile, createReadyFile, createSealedFile, type RunningPhone } from '../support/workspaces';

const isIos = Platform.OS === 'ios';

interface BarButtonItem {
  accessibilityLabel: string;
  buttonId?: string;
  menu?: { items: { title: string; menuId: string }[] };
}

function renderWithNativeHeader(arrange: (running: RunningPhone) => Promise<string> | string) {
  return renderApp(async (running) => {
    running.phone.hasNativeHeader = true;
    return arrange(running);
  });
}

/** Returns the native view that configures the header of the topmost screen. */
function getHeader(): ReactTestInstance {
  const header = screen.UNSAFE_root.findAll((element) => String(element.type) === 'RNSScreenStackHeaderConfig')
    .filter((element) => !element.props.hidden)
    .at(-1);
  if (!header) throw new Error('No screen shows a native header.');
  return header;
}

function findBarButtonItem(label: string): Promise<BarButtonItem> {
  return waitFor(() => {
    const { headerLeftBarButtonItems = [], headerRightBarButtonItems = [] } = getHeader().props;
    const items: BarButtonItem[] = [...headerLeftBarButtonItems, ...headerRightBarButtonItems];
    const item = items.find(({ accessibilityLabel }) => accessibilityLabel === label);
    if (!item) throw new Error(`The header has no item with label=${label}.`);
    return item;
  });
}

async function pressHeaderButton(label: string): Promise<void> {
  if (!isIos) return pressButton(label);
  const { buttonId } = await findBarButtonItem(label);
  await act(async () => fireEvent(getHeader(), 'pressHeaderBarButtonItem', { nativeEvent: { buttonId } }));
}

async function chooseMenuViewAction(buttonLabel: string, title: string): Promise<void> {
  await findButton(buttonLabel);
  const menu = screen
    .UNSAFE_getAllByType(MenuView)
    .find((view) => view.findAllByProps({ 'aria-label': buttonLabel })[0]);
  const { actions, onPressAction } = menu?.props as ComponentProps<typeof MenuView>;
  const id = actions.find((action) => action.title === title)?.id ?? '';
  await act(async () => onPressAction?.({ nativeEvent: { event: id } }));
}

async function chooseSwiftUiMenuAction(buttonLabel: string, title: string): Promise<void> {
  const button = await waitFor(() =>
    screen.UNSAFE_root.find(({ props }) => props.label && props.modifiers?.[0]?.label === buttonLabel).findByProps({
      label: title,
    }),
  );
  await act(async () => fireEvent.press(button));
}

const chooseMenuAction = isIos ? chooseSwiftUiMenuAction : chooseMenuViewAction;

async function chooseFileAction(title: string): Promise<void> {
  if (!isIos) return chooseMenuViewAction('More actions', title);
  const menuId = (await findBarButtonItem('More actions')).menu?.items.find((item) => item.title === title)?.menuId;
  await act(async () => fireEvent(getHeader(), 'pressHeaderBarButtonMenuItem', { nativeEvent: { menuId } }));
}

/** Sends the event of the system's back button on a screen that prevents its removal. */
async function pressSystemBackButton(): Promise<void> {
  const eventName = isIos ? 'nativeDismissCancelled' : 'headerBackButtonClicked';
  await act(async () => fireEvent(getHeader(), eventName, { nativeEvent: { dismissCount: 1 } }));
}

describe.each([
  ['Files', '/'],
  ['Settings', '/settings'],
])('the %s tab', (title, url) => {
  it('shows its title once: in the header on iOS, and in the content on Android', async () => {
    await renderWithNativeHeader(() => url);
    await screen.findByText(title === 'Files' ? 'No files yet' : 'Sign out');

    const largeTitles = screen.UNSAFE_root.findAll(
      ({ type, props }) => typeof type === 'string' && props.largeTitle && props.title === title,
    );

    expect(largeTitles).toHaveLength(isIos ? 1 : 0);
    expect(screen.queryAllByRole('heading', { name: title })).toHaveLength(isIos ? 0 : 1);
  });
});

it('shows the sync state on one line in the header of Files', async () => {
  await renderWithNativeHeader(() => '/');

  expect(await screen.findByText('Synced')).toHaveProp('numberOfLines', 1);
});

it('opens Capture from the header of a draft', async () => {
  const { getPathname } = await renderWithNativeHeader(async (running) => `/files/${(await createFile(running)).id}`);

  await pressHeaderButton('Take photos');

  await waitFor(() => expect(getPathname()).toMatch(/\/capture$/));
});

it('runs an action of the file menu', async () => {
  const { getPathname } = await renderWithNativeHeader(async (running) => `/files/${(await createFile(running)).id}`);

  await chooseFileAction('Checklist');

  await waitFor(() => expect(getPathname()).toMatch(/\/checklist$/));
});

it('runs an action of the room menu', async () => {
  await renderWithNativeHeader(async (running) => `/files/${(await createFile(running)).id}/rooms`);

  await chooseMenuAction('Options for Bedroom', 'Rename');

  expect(await screen.findByLabelText('Room name')).toHaveDisplayValue('Bedroom');
});

it('lets the photos of a sealed file start beneath the header', async () => {
  await renderWithNativeHeader(async (running) => `/files/${(await createSealedFile(running)).id}`);

  await findButton('View/Share PDF');

  expect(getHeader().props.translucent).toBe(true);
});

it('shows the system back button on a linked screen', async () => {
  await renderWithNativeHeader(() => '/about');

  await waitFor(() => expect(getHeader().props).toMatchObject({ title: 'About', hideBackButton: false }));
});

it('asks before the system back button discards typed text', async () => {
  const { services, getPathname } = await renderWithNativeHeader(() => '/change-email');
  services.presentation.confirm.mockResolvedValue(false);
  await typeText('New e-mail', 'new@example.com');

  await pressSystemBackButton();

  await waitFor(() => expect(services.presentation.confirm).toHaveBeenCalledTimes(1));
  expect(getPathname()).toBe('/change-email');
});

it('asks once when the close button is tapped twice', async () => {
  const { services } = await renderWithNativeHeader(async (running) => {
    const file = await createReadyFile(running);
    return `/files/${file.id}/acknowledge`;
  });
  services.presentation.confirm.mockReturnValue(new Promise(() => undefined));
  await pressButton('Hand over the phone');
  await findButton('Continue');

  await pressHeaderButton('Close');
  await pressHeaderButton('Close');

  expect(services.presentation.confirm).toHaveBeenCalledTimes(1);
});

it('closes a linked verdict to Sign-in', async () => {
  const phone = await createPhone(null);
  phone.hasNativeHeader = true;
  await renderAppOnPhone(phone, '/verify');

  await pressHeaderButton('Close');

  await waitForPathname('/sign-in');
});

it('adds the height of the header to the keyboard offset', async () => {
  await renderWithNativeHeader(() => '/new-file');
  await screen.findByLabelText('Title');

  act(() => fireEvent(getHeader(), 'headerHeightChange', { nativeEvent: { headerHeight: 100 } }));

  expect(screen.UNSAFE_getAllByType(KeyboardAvoidingView).at(-1)?.props.keyboardVerticalOffset).toBe(100);
});

it('does not configure the header again when its height changes', async () => {
  await renderWithNativeHeader(() => '/about');
  await waitFor(() => expect(getHeader().props.title).toBe('About'));
  const getHeaderOptions = () => screen.UNSAFE_getAllByType(Stack.Header).at(-1)?.props;
  const expectedOptions = getHeaderOptions();

  act(() => fireEvent(getHeader(), 'headerHeightChange', { nativeEvent: { headerHeight: 100 } }));

  expect(getHeaderOptions()).toBe(expectedOptions);
});

it('raises New file from the bottom on Android, and leaves its transition to the system on iOS', async () => {
  await renderWithNativeHeader(() => '/new-file');
  await screen.findByLabelText('Title');

  const nativeScreen = screen.UNSAFE_root.findAll(({ type }) => String(type) === 'RNSScreen').at(-1);

  expect(nativeScreen?.props.stackAnimation).toBe(isIos ? undefined : 'slide_from_bottom');
});

it('hides the header once Seal has succeeded', async () => {
  await renderWithNativeHeader(async (running) => {
    const file = await createReadyFile(running);
    return `/files/${file.id}/seal`;
  });
  await findButton(/^Pay/);
  const header = getHeader();

  await pressButton(/^Pay/);
  await findButton('Done');

  expect(header.props.hidden).toBe(true);
});
