import { fireEvent, screen } from '@testing-library/react-native';

import { buildHttpError } from '../../dev/standIns/memoryServer';
import {
  advanceTime,
  fillField,
  pressButton,
  renderApp,
  renderSignedInApp,
} from '../support/renderApp';
import { createAccountWithDevice } from '../support/testDevice';
import { createServerWithAccount, createTestServices } from '../support/testServices';

const renderSignIn = async () => {
  const { server, account } = await createServerWithAccount();
  await renderApp(createTestServices(server));
  return { server, account };
};

const queryGarageHeading = () => screen.queryByRole('heading', { name: 'Garage' });

test("the keyboard's Go key signs in", async () => {
  const { account } = await renderSignIn();
  await fillField('E-mail', account.email);
  await fillField('Password', account.password);

  fireEvent(screen.getByLabelText('Password'), 'submitEditing');
  await advanceTime(0);

  expect(queryGarageHeading()).toBeOnTheScreen();
});

test('names each empty field', async () => {
  await renderSignIn();

  await pressButton('Sign in');

  expect(screen.getByText('Enter your e-mail address.')).toBeOnTheScreen();
  expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
});

test('keeps the input after a wrong password', async () => {
  const { account } = await renderSignIn();
  await fillField('E-mail', account.email);
  await fillField('Password', 'incorrect');

  await pressButton('Sign in');

  expect(screen.getByRole('alert')).toHaveTextContent("That e-mail and password don't match.");
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('incorrect');
});

test('a revoked session returns to Sign-in with the error, Retry and the address', async () => {
  const { server, account, services } = await renderSignedInApp();

  server.routes['post /auth/logout']({ body: services.api.getCredentials() });
  services.connectivity.setOnline(true);
  await advanceTime(0);

  expect(screen.getByRole('alert')).toHaveTextContent(/^You were signed out/);
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(account.email);
});

test('a double tap on Retry after a startup error starts one sync loop', async () => {
  const { server, device } = await createAccountWithDevice();
  const services = createTestServices(server, device.services);
  jest.spyOn(services.storage, 'getAllKeys').mockRejectedValueOnce(new Error('I/O error'));
  const openSocket = jest.spyOn(services.live, 'openSocket');
  await renderApp(services);
  const retryButton = screen.getByRole('button', { name: 'Retry' });

  fireEvent.press(retryButton);
  fireEvent.press(retryButton);
  await advanceTime(0);

  expect(openSocket).toHaveBeenCalledTimes(1);
});

describe('password reset', () => {
  const requestCode = async (handleRequest = () => null) => {
    const { server, account } = await renderSignIn();
    server.routes['post /auth/password-reset'] = handleRequest;
    server.routes['post /auth/password-reset/confirm'] = () =>
      Promise.reject(buildHttpError(403, 'invalid_reset_code'));
    await fillField('E-mail', account.email);
    await pressButton('Forgot your password?');
    await pressButton('Send code');
    return account;
  };

  const submitUsedCode = async (password) => {
    await fillField('Code', '12345678');
    await fillField('New password', password);
    await pressButton('Set password');
  };

  test('says how long to wait after too many codes', async () => {
    await requestCode(() => Promise.reject(buildHttpError(429, 'rate_limited')));

    expect(screen.getByRole('alert')).toHaveTextContent(/Try again in an hour/);
  });

  test('shows a refused code', async () => {
    await requestCode();

    await submitUsedCode('new password');

    expect(screen.getByRole('alert')).toHaveTextContent(
      "That code isn't right, or it has expired.",
    );
  });

  test('signs in when an attempt whose response was lost has set the password', async () => {
    const account = await requestCode();

    await submitUsedCode(account.password);

    expect(queryGarageHeading()).toBeOnTheScreen();
  });
});

test('the startup error leads to Sign-in when the tokens are unreadable', async () => {
  const { server, device } = await createAccountWithDevice();
  await device.services.secureStore.setItem('rostrum.v1.credentials', '{');
  await renderApp(createTestServices(server, device.services));

  fireEvent.press(screen.getByRole('button', { name: 'Sign in again' }));
  await advanceTime(0);

  expect(screen.getByLabelText('Password')).toBeOnTheScreen();
});
