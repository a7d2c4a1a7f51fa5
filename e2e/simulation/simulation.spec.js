// Runs the app's sync code against two API processes under injected faults.
// SIMULATION_SEED_COUNT sets the number of runs.
import { randomUUID } from 'node:crypto';

import { test } from '@playwright/test';
import { range } from 'd3-array';

import { createFaultyNetwork } from './faultyNetwork';
import {
  assertNoChangeIsLost,
  assertPhoneMatchesModel,
  assertPhonesShowSameRecords,
} from './invariants';
import { createReferenceModel } from './referenceModel';
import { createSimulatedPhone } from './simulatedPhone';
import { changeMembership, syncPhone, WEIGHTED_STEPS } from './steps';
import { registerAccount } from '../../dev/apiAccount';
import { createRandom } from '../../dev/seededRandom';
import { discardChanges } from '../../src/store/records/failedChangeThunks';
import { startApiProcess } from '../support/apiProcess';

const SEED_COUNT = Number(process.env.SIMULATION_SEED_COUNT ?? 6);
const USER_COUNT = 3;
const STEP_COUNT = 250;

const startRun = async (seed, baseUrls) => {
  const random = createRandom(seed);
  const model = createReferenceModel();
  const network = createFaultyNetwork({ baseUrls, model, random });
  const accounts = await Promise.all(
    range(USER_COUNT).map(() => registerAccount({ baseUrl: baseUrls[0] })),
  );
  const phones = await Promise.all(
    [...accounts, ...accounts].map((account) => createSimulatedPhone({ account, network })),
  );
  const club = { id: randomUUID(), name: 'Valley RC Club', currency: 'USD' };
  await accounts[0].api.sendRequest({ method: 'post', url: '/clubs', data: club });
  model.rolesByUserId.set(accounts[0].user.id, 'admin');

  const run = {
    random,
    model,
    network,
    accounts,
    phones,
    clubId: club.id,
    createdIds: [],
  };
  await changeMembership(run);
  return run;
};

const syncWithoutFaults = async (run) => {
  run.network.faultProbability = 0;
  await run.network.deliverDelayedRequests(Infinity);
  // The first pass pushes every queue, and the second pulls the results.
  for (const phone of [...run.phones, ...run.phones]) {
    phone.disk.isFull = false;
    await syncPhone(run, phone);
  }
};

const compareWithNewPhone = async ({ accounts, model, network }, phone) => {
  phone.app.dispatch(discardChanges(phone.app.getQueue().map(({ id }) => id)));
  await phone.app.syncNow();
  await phone.killApp();
  await phone.startApp();
  const account = accounts.find(({ user }) => user.id === phone.userId);
  const newPhone = await createSimulatedPhone({ account, network });
  await newPhone.syncOnline();

  assertPhoneMatchesModel(newPhone, model);
  assertPhonesShowSameRecords(phone, newPhone);
  await Promise.all([phone.killApp(), newPhone.killApp()]);
};

let secondApi;

test.beforeAll(async () => {
  secondApi = await startApiProcess();
});

test.afterAll(() => secondApi.kill());

for (const seed of range(1, SEED_COUNT + 1)) {
  test(`devices agree with the reference model after faults, seed ${seed}`, async ({ baseURL }) => {
    const run = await startRun(seed, [baseURL, secondApi.baseUrl]);

    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
      await run.random.pickItem(WEIGHTED_STEPS)(run, run.random.pickItem(run.phones));
    }
    await syncWithoutFaults(run);

    for (const phone of run.phones) assertNoChangeIsLost(phone, run.network);
    for (const phone of run.phones) await compareWithNewPhone(run, phone);
  });
}
