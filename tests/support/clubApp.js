import { randomUUID } from 'node:crypto';

import { openTab, pressControl, renderApp } from './renderApp';
import { createSignedInDevice } from './testDevice';
import { createServerWithAccount, createTestServices } from './testServices';
import { buildRecord } from '../../dev/recordFactory';
import { mapValues } from '../../src/utils/objects';

export const CLUB_ID = randomUUID();
export const OTHER_USER_ID = randomUUID();

const JOINED_AT = '2026-01-01T12:00:00.000Z';

/**
 * Starts the app for a member with `role` of a club whose other member is Robin Lee. `records`
 * maps club tables to lists of fields, and `prepareServices` runs before the app starts.
 */
export const renderClubApp = async ({ role = 'member', records = {}, prepareServices } = {}) => {
  const { server, account } = await createServerWithAccount();
  const memberships = [
    { userId: account.user.id, displayName: 'Sam Carter', role, joinedAt: JOINED_AT },
    { userId: OTHER_USER_ID, displayName: 'Robin Lee', role: 'admin', joinedAt: JOINED_AT },
  ];
  await account.insertRecords({
    clubs: [{ id: CLUB_ID, name: 'Valley RC Club', currency: 'USD' }],
    ...mapValues({ memberships, ...records }, (fieldsList, table) =>
      fieldsList.map((fields) => buildRecord(table, { clubId: CLUB_ID, ...fields })),
    ),
  });
  const device = await createSignedInDevice(server, account);
  device.services.connectivity.setOnline(false);
  await device.syncNow();
  const services = createTestServices(server, device.services);
  prepareServices?.(services);
  await renderApp(services);
  return { server, account, services };
};

export const openClubSection = async (name) => {
  await openTab('Club');
  await pressControl('tab', new RegExp(`^${name}`));
};
