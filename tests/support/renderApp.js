import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';

import { createAccountWithDevice } from './testDevice';
import { createTestServices } from './testServices';
import App from '../../App';

// Longer than any sheet or navigation animation.
const TRANSITION_DURATION_MS = 600;

/** Advances the fake clock, and lets promises, timers and animations run. */
export const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

export const renderApp = async (services) => {
  render(<App services={services} />);
  await advanceTime(0);
  await advanceTime(TRANSITION_DURATION_MS);
};

/** Starts the app on a device that is signed in to an account with `records` (`{[table]: []}`). */
export const renderSignedInApp = async (records) => {
  const { server, account, device } = await createAccountWithDevice(records);
  device.services.connectivity.setOnline(false);
  await device.syncNow();
  const services = createTestServices(server, device.services);
  await renderApp(services);
  return { server, account, services };
};

export const pressControl = async (role, name) => {
  const user = userEvent.setup({ advanceTimers: advanceTime });
  await user.press(await screen.findByRole(role, { name }));
  await advanceTime(0);
  await advanceTime(TRANSITION_DURATION_MS);
};

export const pressButton = (name) => pressControl('button', name);

export const openTab = (name) => pressButton(new RegExp(`^${name}(,|$)`));

export const fillField = (label, text) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
