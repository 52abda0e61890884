import { timeoutManager } from '@tanstack/react-query';
import { act, configure, renderRouter, waitFor } from 'expo-router/testing-library';
import { useEffect, useImperativeHandle, useRef, type PropsWithChildren } from 'react';
import { View } from 'react-native';

import { ServicesContext } from '@/contexts/ServicesContext';
import type { InspectionFile } from '@/inspection/types';
import { devicePresentation } from '@/services/presentation';
import type {
  CameraPreviewProps,
  CodeScannerProps,
  ConfirmationOptions,
  PdfViewProps,
  Services,
  SheetProps,
  StoredSession,
} from '@/services/types';
import { getSession } from '@/sync/session';

import { PreviewHeader } from '../../dev/presentation/PreviewHeader';
import { PreviewMenu } from '../../dev/presentation/PreviewMenu';
import { createServerSession } from './testApi';
import { addCleanUp, createPhone, type TestPhone } from './testPhone';
import { TestWebSocket } from './webSocket';
import { createFile, getFile, getWorkspace, launchSession, waitUntilIdle, type RunningPhone } from './workspaces';

globalThis.WebSocket = TestWebSocket;

// React Query's cache timers run for minutes, and would keep Jest from exiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval: (timer) => clearInterval(timer),
});

let getRenderedPathname = () => '';

// Screens wait for a real server.
configure({ asyncUtilTimeout: 20_000 });

// The server and the sync engine update screens at any time, so React must not expect every update inside `act`.
beforeEach(() => void Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false }));

/** The native sheet renders no content in Jest. */
function TestSheet({ isOpen, onClosed, label, children }: SheetProps) {
  const wasOpenRef = useRef(false);
  useEffect(() => {
    if (wasOpenRef.current && !isOpen) onClosed?.();
    wasOpenRef.current = isOpen;
  });
  return isOpen ? <View testID={`sheet:${label}`}>{children}</View> : null;
}

/** Make it fail with `fireEvent(screen.getByTestId('pdf-view'), 'error')`. */
function TestPdfView({ path, onLoad }: PdfViewProps) {
  useEffect(() => onLoad(4), [onLoad]);
  return <View testID="pdf-view" accessibilityHint={path} />;
}

/** Drive it with `fireEvent(screen.getByTestId('code-scanner'), 'scan', text)`. */
function TestCodeScanner(props: CodeScannerProps) {
  return <View testID="code-scanner" {...props} />;
}

function createRenderingServices(phone: TestPhone) {
  function TestCameraPreview({ ref, ...props }: CameraPreviewProps) {
    const { onReady } = props;
    useImperativeHandle(ref, () => ({ takePhoto: () => phone.takePhoto() }));
    useEffect(() => onReady(), [onReady]);
    return <View testID="camera-preview" {...props} />;
  }
  return {
    ...phone.createServices(),
    camera: {
      getPermission: async () => phone.cameraPermission,
      requestPermission: async () => phone.cameraPermission,
      openSettings: jest.fn(async () => undefined),
      Preview: TestCameraPreview,
      CodeScanner: TestCodeScanner,
    },
    presentation: {
      ...devicePresentation,
      // The native header and menu are props of native views, which no query by role finds.
      ...(!phone.hasNativeHeader && { Header: PreviewHeader, hasLargeTitles: false, Menu: PreviewMenu }),
      Sheet: TestSheet,
      /** Confirms by default. */
      confirm: jest.fn<Promise<boolean>, [ConfirmationOptions]>(async () => true),
    },
    PdfView: TestPdfView,
  } satisfies Services;
}

/** Renders the real routes on what `phone` has stored. */
export async function renderAppOnPhone(phone: TestPhone, initialUrl = '/') {
  const services = createRenderingServices(phone);
  const session = getSession(services);
  await session.restore();
  function Wrapper({ children }: PropsWithChildren) {
    return <ServicesContext value={services}>{children}</ServicesContext>;
  }
  const router = renderRouter('src/app', { initialUrl, wrapper: Wrapper });
  jest.useRealTimers();
  getRenderedPathname = router.getPathname;
  addCleanUp(async () => {
    router.unmount();
    await session.state.getState().workspace?.close();
  });
  await act(async () => undefined);
  return { phone, services, session, getPathname: router.getPathname };
}

export async function renderSignedOutApp(initialUrl = '/') {
  return renderAppOnPhone(await createPhone(null), initialUrl);
}

/**
 * Signs a new account in and renders the app. `arrange` first fills the phone, with the helpers of `workspaces.ts`,
 * and may return the URL to open. Tests that only read the server's data can share an `existingAccount`.
 */
export async function renderApp(
  arrange?: (running: RunningPhone) => Promise<string | undefined>,
  existingAccount?: StoredSession,
) {
  const account = existingAccount ?? (await createServerSession());
  const phone = await createPhone(account);
  const setUpSession = await launchSession(phone);
  const setUpPhone = { phone, account, session: setUpSession, workspace: getWorkspace(setUpSession) };
  const initialUrl = await arrange?.(setUpPhone);
  await waitUntilIdle(setUpPhone);
  await setUpPhone.workspace.close();

  const app = await renderAppOnPhone(phone, initialUrl);
  return { ...app, account, workspace: getWorkspace(app.session) };
}

type ArrangeFile = (running: RunningPhone) => Promise<{ id: string }>;

/** Opens one of a file's routes. `route` is the part after `/files/<id>/`, or a function that builds it. */
export async function renderFileRoute(
  route: string | ((file: InspectionFile) => string),
  arrangeFile: ArrangeFile = createFile,
) {
  let fileId = '';
  const app = await renderApp(async (running) => {
    fileId = (await arrangeFile(running)).id;
    return `/files/${fileId}/${typeof route === 'string' ? route : route(await getFile(running, fileId))}`;
  });
  const readStoredFile = () => getFile(app, fileId);
  const readStoredItem = async (label: string) => (await readStoredFile()).items.find((item) => item.label === label);
  return { ...app, fileId, readStoredFile, readStoredItem };
}

export function renderFileDetail(arrangeFile?: ArrangeFile) {
  return renderFileRoute('', arrangeFile);
}

export async function waitForPathname(pathname: string): Promise<void> {
  await waitFor(() => expect(getRenderedPathname()).toBe(pathname));
}
