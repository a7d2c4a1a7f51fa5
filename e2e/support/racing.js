import { addDays } from 'date-fns/addDays';

import { chooseOption, openTab, pressButton } from './actions';
import { toDateString } from '../../src/utils/dates';

export const getRelativeDate = (dayCount) => toDateString(addDays(new Date(), dayCount));

export const selectOption = async (page, label, optionName) => {
  await pressButton(page, new RegExp(`^${label}:`));
  await chooseOption(page, optionName);
};

export const openPractice = async (page) => {
  await openTab(page, 'Racing');
  await pressButton(page, /^Practice/);
  return page;
};

export const startQuickPractice = async (page) => {
  await openTab(page, 'Racing');
  await pressButton(page, 'Quick practice');
  await pressButton(page, 'Start');
};

/** Restarts the app on a running clock that the test can also fast-forward. */
export const installClock = async (page, time) => {
  await page.clock.install({ time });
  await page.reload();
};

/** Each lap takes its value in `lapTimesMs`, plus the real time that the test needs to tap. */
export const tapLaps = async (page, lapTimesMs) => {
  for (const lapMs of lapTimesMs) {
    await page.clock.fastForward(lapMs);
    await pressButton(page, 'Lap');
  }
};

export const stopTimer = async (page) => {
  await pressButton(page, 'Stop');
  await pressButton(page, 'Tap again to stop');
};
