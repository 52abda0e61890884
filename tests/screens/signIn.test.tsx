import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { pressButton, typeText } from '../support/queries';
import { renderApp, renderAppOnPhone, renderSignedOutApp } from '../support/renderApp';
import { createEmail, getSignInCode, revokeServerSession } from '../support/testApi';
import { createPhone } from '../support/testPhone';

async function submitEmail(email: string): Promise<void> {
  await typeText('E-mail', email);
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
}

async function renderCodeScreen() {
  const app = await renderSignedOutApp();
  const email = createEmail();
  await submitEmail(` ${email.toUpperCase()} `);
  const codeInput = await screen.findByLabelText('6-digit code');
  return { ...app, email, codeInput, code: await getSignInCode(email) };
}

afterEach(() => jest.restoreAllMocks());

it('signs in as soon as a code is pasted', async () => {
  const { codeInput, code } = await renderCodeScreen();

  fireEvent.changeText(codeInput, `${code.slice(0, 3)} ${code.slice(3)}`);

  expect(await screen.findByText('No files yet')).toBeOnTheScreen();
});

it('reports a wrong code and clears it', async () => {
  const { codeInput, code } = await renderCodeScreen();

  fireEvent.changeText(codeInput, code === '000000' ? '111111' : '000000');

  expect(await screen.findByText(/That code is wrong/)).toBeOnTheScreen();
  expect(codeInput).toHaveDisplayValue('');
});

it('keeps the code if the request gets no response', async () => {
  const { phone, codeInput, code } = await renderCodeScreen();
  phone.network.setOffline(true);

  fireEvent.changeText(codeInput, code);

  expect(await screen.findByText(/Connect, then try again/)).toBeOnTheScreen();
  expect(codeInput).toHaveDisplayValue(code);
});

it('sends another code after the countdown', async () => {
  const { phone } = await renderCodeScreen();
  const getRealTime = Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => getRealTime() + 30_000);

  await pressButton('Send again');

  expect(await screen.findByText(/Send again in 0:/)).toBeOnTheScreen();
  expect(phone.network.requests.filter(({ path }) => path === '/auth/code')).toHaveLength(2);
});

it('reports a malformed address', async () => {
  await renderSignedOutApp();

  await submitEmail('tenant@example');

  expect(await screen.findByText(/Enter an e-mail address like/)).toBeOnTheScreen();
});

it('reports the rate limit', async () => {
  const { phone } = await renderSignedOutApp();
  const fault = { type: 'errorStatus', status: 429, reason: 'too_many_codes' } as const;
  phone.network.failOnce(({ path }) => path === '/auth/code', fault);

  await submitEmail(createEmail());

  expect(await screen.findByText(/Too many codes/)).toBeOnTheScreen();
});

it('shows the offline notice until the connection returns', async () => {
  const phone = await createPhone(null);
  phone.setOffline(true);
  await renderAppOnPhone(phone);
  await screen.findByText('Connect once to sign in.');

  act(() => phone.setOffline(false));

  await waitFor(() => expect(screen.queryByText('Connect once to sign in.')).not.toBeOnTheScreen());
});

it('explains an expired session and prefills its address', async () => {
  const { account, workspace } = await renderApp();
  await revokeServerSession(account);

  await act(() => workspace.engine.syncNow());

  expect(await screen.findByText(/Unsent photos are kept/)).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(account.user.email);
});
