import { act, fireEvent, screen } from '@testing-library/react-native';
import { createApiServices, TEST_EMAIL } from '../../../test/api-services';
import { pressAndroidBack } from '../../../test/device-events';
import { openAccount } from '../../../test/open-account';
import { pressButton } from '../../../test/render-app';

let api;
let services;

const findCodeField = () => screen.findByLabelText('Sign-in code');

async function submitEmail(email = TEST_EMAIL) {
  const field = await screen.findByLabelText('Email');
  fireEvent.changeText(field, email);
  await act(async () => fireEvent(field, 'submitEditing'));
}

async function enterCode(code?) {
  const field = await findCodeField();
  await act(async () =>
    fireEvent.changeText(field, code ?? api.codeByEmail.get(TEST_EMAIL)),
  );
}

function advanceClock(durationMs) {
  const getRealTime = Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => getRealTime() + durationMs);
}

beforeEach(async () => {
  ({ api, services } = await createApiServices());
  await openAccount(services);
  await pressButton('Sign in');
});

afterEach(() => Date.now.mockRestore?.());

it('signs in as soon as the code is complete and returns to Account', async () => {
  await submitEmail(' Maya@Harbor.example ');

  await enterCode();

  expect(await screen.findByText('$2.99')).toBeVisible();
  expect(screen.getByText(TEST_EMAIL)).toBeVisible();
});

it('names an invalid address without sending it', async () => {
  await submitEmail('maya@harbor');

  expect(await screen.findByText(/^Enter one email address/)).toBeVisible();
  expect(api.requests).toEqual([]);
});

it('shows an address that the server refuses as a field error', async () => {
  api.failNextRequest('POST /auth/code', 'invalid_request');

  await submitEmail();

  expect(await screen.findByText(/^Enter one email address/)).toBeVisible();
});

it('keeps the address when offline', async () => {
  await act(async () => services.networkStatus.setOnline(false));

  await submitEmail();

  expect(await screen.findByText('No network')).toBeVisible();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(TEST_EMAIL);
});

it('offers the code field to autofill', async () => {
  await submitEmail();

  expect(await findCodeField()).toHaveProp('autoComplete', 'one-time-code');
});

it('clears a wrong code and says so', async () => {
  await submitEmail();

  await enterCode('000000');

  expect(await screen.findByText(/^That code isn’t right/)).toBeVisible();
  expect(await findCodeField()).toHaveDisplayValue('');
});

it('says when a code has expired', async () => {
  await submitEmail();
  api.failNextRequest('POST /auth/verify', 'code_expired');

  await enterCode();

  expect(await screen.findByText(/^That code has expired/)).toBeVisible();
});

it('retries the same code after a server error', async () => {
  await submitEmail();
  api.failNextRequest('POST /auth/verify', 'internal_error');
  await enterCode();
  await screen.findByText('Rowbeam had a problem');

  await pressButton('Sign in');

  expect(await screen.findByText('$2.99')).toBeVisible();
});

it('sends a new code after the countdown', async () => {
  await submitEmail();
  await screen.findByText(/^Send a new code in \d:\d\d$/);
  advanceClock(60_000);

  await pressButton('Send a new code');

  expect(await screen.findByText('New code sent')).toBeVisible();
  expect(api.getRequests('POST /auth/code')).toHaveLength(2);
});

it('reuses the code after going back and submitting the same address', async () => {
  await submitEmail();
  await findCodeField();
  await pressAndroidBack();

  await submitEmail();

  await findCodeField();
  expect(api.getRequests('POST /auth/code')).toHaveLength(1);
});

it('accepts an earlier code while new ones are rate limited', async () => {
  api.codeByEmail.set(TEST_EMAIL, '123456');
  api.failNextRequest('POST /auth/code', 'rate_limited', 42);
  await submitEmail();

  await pressButton('I already have a code');
  await enterCode();

  expect(await screen.findByText('$2.99')).toBeVisible();
});

it('explains that the keystore is unavailable', async () => {
  await submitEmail();
  services.secureStorage.isAvailable = false;

  await enterCode();

  expect(
    await screen.findByText(/secure storage is unavailable/),
  ).toBeVisible();
});
