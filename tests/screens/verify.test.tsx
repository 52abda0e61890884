import type * as Linking from 'expo-linking';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { findHeading, pressButton } from '../support/queries';
import { renderApp, renderAppOnPhone, renderSignedOutApp, waitForPathname } from '../support/renderApp';
import { createSealedReport, editPdf, type SealedReport } from '../support/sealedReport';
import { standInApi } from '../support/testApi';
import { computeSha256, createPhone, type TestPhone } from '../support/testPhone';

let report: SealedReport;
let otherReport: SealedReport;

beforeAll(async () => {
  [report, otherReport] = await Promise.all([createSealedReport(standInApi), createSealedReport(standInApi)]);
});

async function scanCode(text: string): Promise<void> {
  fireEvent(await screen.findByTestId('code-scanner'), 'scan', text);
}

async function pickPdf(phone: TestPhone, buttonName: string, pdf: Buffer): Promise<void> {
  phone.pickedPdf = new Uint8Array(pdf);
  await pressButton(buttonName);
}

/** Call it before rendering. The returned function delivers a link to the running app, as the system does. */
function mockSystemLinks(): (url: string) => Promise<void> {
  const addEventListener = jest.spyOn(jest.requireMock<typeof Linking>('expo-linking'), 'addEventListener');
  return (url) => act(async () => addEventListener.mock.lastCall?.[1]({ url }));
}

function listVerificationRequests(phone: TestPhone) {
  return phone.network.requests.filter(({ path }) => path !== '/health');
}

describe('scanner', () => {
  it('confirms only the seal of a code that is scanned in the tab', async () => {
    await renderApp(async () => '/scanner');

    await scanCode(report.link);

    expect(await findHeading('Seal is genuine')).toBeOnTheScreen();
    expect(screen.getByText(/The pages around the code are not checked/)).toBeOnTheScreen();
  });

  it('opens one verdict when the camera reports two codes at once', async () => {
    await renderSignedOutApp('/scan');
    const { onScan } = (await screen.findByTestId('code-scanner')).props;

    act(() => [report.link, otherReport.link].forEach((link) => onScan(link)));
    await findHeading('Seal is genuine');
    await pressButton('Close');

    await waitForPathname('/scan');
  });

  it('releases the camera while the verdict is in front', async () => {
    await renderSignedOutApp('/scan');

    await scanCode(report.link);
    await findHeading('Seal is genuine');

    expect(screen.queryByTestId('code-scanner', { includeHiddenElements: true })).toBeNull();
  });

  it('reopens the verdict of a code that stays in view only on request', async () => {
    const { getPathname } = await renderSignedOutApp('/scan');
    await scanCode(report.link);
    await findHeading('Seal is genuine');
    await pressButton('Close');

    await scanCode(report.link);

    expect(getPathname()).toBe('/scan');
    await pressButton('Show result');
    expect(await findHeading('Seal is genuine')).toBeOnTheScreen();
  });

  it('sends no request for a code that is not a verification link', async () => {
    const { phone } = await renderSignedOutApp('/scan');

    await scanCode('https://example.com/menu');

    expect(await findHeading('Not a Handseal code')).toBeOnTheScreen();
    expect(listVerificationRequests(phone)).toEqual([]);
  });

  it('requests the camera permission only when the user chooses to scan', async () => {
    const phone = await createPhone(null);
    phone.cameraPermission = 'undetermined';
    const { services } = await renderAppOnPhone(phone, '/scan');
    const requestPermission = jest.spyOn(services.camera, 'requestPermission').mockResolvedValue('granted');

    await pressButton('Scan a code');

    expect(await screen.findByTestId('code-scanner')).toBeOnTheScreen();
    expect(requestPermission).toHaveBeenCalledTimes(1);
  });

  it('checks a PDF when the camera permission is denied', async () => {
    const phone = await createPhone(null);
    phone.cameraPermission = 'denied';
    await renderAppOnPhone(phone, '/scan');
    await findHeading('Camera access is off');

    await pickPdf(phone, 'Check a PDF', report.pdf);

    expect(await findHeading('Valid report')).toBeOnTheScreen();
  });

  it('restarts a camera that failed', async () => {
    await renderSignedOutApp('/scan');
    fireEvent(await screen.findByTestId('code-scanner'), 'error');

    await pressButton('Try again');

    expect(await screen.findByTestId('code-scanner')).toBeOnTheScreen();
  });

  it('resumes scanning when the PDF picker is cancelled', async () => {
    const { getPathname } = await renderSignedOutApp('/scan');

    await pressButton('Check a PDF');

    await waitFor(() => expect(screen.getByRole('button', { name: 'Check a PDF' })).toBeEnabled());
    expect(await screen.findByTestId('code-scanner')).toBeOnTheScreen();
    expect(getPathname()).toBe('/scan');
  });

  it('sends only the hash of a PDF', async () => {
    const { phone } = await renderSignedOutApp('/scan');

    await pickPdf(phone, 'Check a PDF', report.pdf);
    await findHeading('Valid report');

    expect(listVerificationRequests(phone)).toMatchObject([
      { method: 'GET', path: `/reports/${computeSha256(report.pdf)}`, bodyByteCount: 0 },
    ]);
  });
});

describe('verdict', () => {
  it('confirms the PDF that belongs to the link', async () => {
    const { phone } = await renderSignedOutApp(report.linkPath);

    await pickPdf(phone, 'Check the PDF', report.pdf);

    expect(await findHeading('Valid report')).toBeOnTheScreen();
  });

  it('rejects a genuine PDF of another seal', async () => {
    const { phone } = await renderSignedOutApp(report.linkPath);

    await pickPdf(phone, 'Check the PDF', otherReport.pdf);

    expect(await findHeading('A different seal')).toBeOnTheScreen();
  });

  it('points to the verify page for an edited PDF', async () => {
    const { phone, services } = await renderSignedOutApp(report.linkPath);

    await pickPdf(phone, 'Check the PDF', editPdf(report.pdf));

    expect(await findHeading('PDF not recognised')).toBeOnTheScreen();
    expect(screen.getByText(`${services.apiUrl}/verify`)).toBeOnTheScreen();
  });

  it('ignores a PDF hash that a link supplies', async () => {
    await renderSignedOutApp(report.linkPath.replace('#', `?pdfId=${computeSha256(report.pdf)}#`));

    expect(await findHeading('Seal is genuine')).toBeOnTheScreen();
  });

  it('rejects a statement with the signature of another seal', async () => {
    await renderSignedOutApp(`${report.linkPath.split('.')[0]}.${otherReport.linkPath.split('.')[1]}`);

    expect(await findHeading('Invalid seal')).toBeOnTheScreen();
  });

  it('checks again after the phone reconnects', async () => {
    const phone = await createPhone(null);
    phone.setOffline(true);
    await renderAppOnPhone(phone, report.linkPath);
    await findHeading('No connection');

    phone.setOffline(false);
    await pressButton('Try again');

    expect(await findHeading('Seal is genuine')).toBeOnTheScreen();
  });

  it('does not take a proxy’s 404 for an unknown PDF', async () => {
    const { phone } = await renderSignedOutApp('/verify');
    phone.network.failOnce(({ path }) => path.startsWith('/reports/'), { type: 'errorStatus', status: 404 });

    await pickPdf(phone, 'Check a PDF', report.pdf);

    expect(await findHeading('The check did not finish')).toBeOnTheScreen();
  });

  it('replaces a valid report’s verdict when another link arrives', async () => {
    const openLink = mockSystemLinks();
    const { phone } = await renderSignedOutApp(report.linkPath);
    await pickPdf(phone, 'Check the PDF', report.pdf);
    await findHeading('Valid report');

    await openLink(otherReport.link);
    await findHeading('Seal is genuine');
    fireEvent.press(screen.getByRole('radio', { name: 'Details' }));

    expect(screen.getByText(otherReport.seal.id)).toBeOnTheScreen();
  });

  it('closes to the previous screen after a link arrived in the running app', async () => {
    const openLink = mockSystemLinks();
    await renderApp(async () => '/scanner');
    await openLink(report.link);
    await findHeading('Seal is genuine');

    await pressButton('Close');

    await waitForPathname('/scanner');
  });

  it('closes to Sign-in after a link launched the app without a session', async () => {
    await renderSignedOutApp(report.linkPath);
    await findHeading('Seal is genuine');

    await pressButton('Close');

    await waitForPathname('/sign-in');
  });

  it('closes to Files after a link launched the app with a session', async () => {
    await renderApp(async () => report.linkPath);
    await findHeading('Seal is genuine');

    await pressButton('Close');

    expect(await screen.findByText('No files yet')).toBeOnTheScreen();
  });
});
