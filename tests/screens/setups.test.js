import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { buildRecord } from '../../dev/recordFactory';
import {
  advanceTime,
  fillField,
  pressButton,
  pressControl,
  renderSignedInApp,
} from '../support/renderApp';

const KIT_VALUES = { frontRideHeightMm: 27, rearCamberDegrees: -2 };
const KIT_SETUP = {
  name: 'Kit',
  createdAt: '2026-05-01T09:00:00.000Z',
  rating: 3,
  values: KIT_VALUES,
};
const DRY_SETUP = {
  name: 'Dry',
  createdAt: '2026-05-02T09:00:00.000Z',
  values: { ...KIT_VALUES, rearCamberDegrees: -2.5 },
};

const openSetupLab = async (setupFields) => {
  const car = buildRecord('cars');
  const setups = setupFields.map((fields) => buildRecord('setups', { carId: car.id, ...fields }));
  const app = await renderSignedInApp({ cars: [car], setups });
  await pressButton(/Buggy 8/);
  await pressButton('Setup lab');
  return { ...app, setups };
};

const openKitSetup = async () => {
  const app = await openSetupLab([KIT_SETUP]);
  await pressButton(/^Kit/);
  return app;
};

const openNewSetupForm = async () => {
  const app = await openSetupLab([]);
  await pressButton('Add your first setup');
  return app;
};

describe('form', () => {
  test('saves a setup that has only a name', async () => {
    const { account } = await openNewSetupForm();
    await fillField('Name', 'Astro test');

    await pressButton('Save');

    expect(await account.pullRecords('setups')).toEqual([
      expect.objectContaining({ name: 'Astro test', values: {}, rating: null }),
    ]);
  });

  test('requires a name', async () => {
    await openNewSetupForm();

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Give the setup a name.');
  });

  test('computes the final drive ratio while the gearing is typed', async () => {
    await openNewSetupForm();

    await fillField('Pinion', '24');
    await fillField('Spur', '72');
    await fillField('Internal ratio', '2,6');

    expect(screen.getByText('7.80:1')).toBeOnTheScreen();
  });

  test('choosing the positive sign removes a typed minus', async () => {
    await openNewSetupForm();
    await fillField('Front camber', '-1.5');
    const signControl = within(screen.getByLabelText('Front camber options'));

    await act(async () => fireEvent.press(signControl.getByRole('radio', { name: 'Positive' })));

    expect(screen.getByLabelText('Front camber')).toHaveDisplayValue('1.5');
  });

  test('keeps a value that another device changed while the form was open', async () => {
    const { account, setups } = await openKitSetup();
    await pressButton('Edit setup');
    await account.updateRecord('setups', setups[0], {
      values: { ...KIT_VALUES, frontRideHeightMm: 25 },
    });
    await advanceTime(1000);

    await fillField('Rear camber', '3');
    await pressButton('Save');

    expect(await account.pullRecords('setups')).toMatchObject([
      { values: { frontRideHeightMm: 25, rearCamberDegrees: -3 } },
    ]);
  });
});

describe('setup screen', () => {
  test.each([
    ['5 stars', 5],
    ['3 stars', null],
  ])('pressing %s on a rating of 3 saves %j', async (label, expectedRating) => {
    const { account } = await openKitSetup();

    await pressControl('radio', label);

    expect(await account.pullRecords('setups')).toMatchObject([{ rating: expectedRating }]);
  });

  test('an edited duplicate leaves the original unchanged', async () => {
    const { account } = await openKitSetup();

    await pressButton('Duplicate');
    await fillField('Front ride height', '26');
    await pressButton('Save');

    expect(await account.pullRecords('setups')).toMatchObject([
      { name: 'Kit', rating: 3, values: { frontRideHeightMm: 27, rearCamberDegrees: -2 } },
      { name: 'Kit copy', rating: null, values: { frontRideHeightMm: 26, rearCamberDegrees: -2 } },
    ]);
  });

  test('deletes the setup after a confirmation', async () => {
    const { account } = await openKitSetup();

    await pressButton('More');
    await pressButton('Delete setup');
    await pressButton('Delete');

    expect(await account.pullRecords('setups')).toEqual([]);
  });
});

describe('comparison', () => {
  const openComparison = async () => {
    const app = await openSetupLab([KIT_SETUP, DRY_SETUP]);
    await pressButton('Compare');
    return app;
  };

  test('shows equal values beside the differences', async () => {
    await openComparison();

    expect(screen.getByLabelText('Front ride height: 27 mm in both')).toBeOnTheScreen();
  });

  test('a setup is compared with the one that the user picks', async () => {
    await openSetupLab([KIT_SETUP, DRY_SETUP, { name: 'Wet', values: { rearCamberDegrees: -1 } }]);
    await pressButton(/^Kit/);

    await pressButton('Compare');
    await pressControl('radio', /^Wet/);

    expect(screen.getByLabelText('Rear camber differs: −2.0° versus −1.0°')).toBeOnTheScreen();
  });

  test('the switch hides equal values', async () => {
    await openComparison();

    fireEvent(screen.getByLabelText('Only differences'), 'valueChange', true);

    expect(screen.queryByText('Ride height')).toBeNull();
    expect(screen.getByText('Camber')).toBeOnTheScreen();
  });

  test('choosing the setup of the other column swaps the columns', async () => {
    await openComparison();

    await pressButton('First setup: Dry');
    await pressControl('radio', /^Kit/);

    expect(screen.getByLabelText('Rear camber differs: −2.0° versus −2.5°')).toBeOnTheScreen();
  });

  test('shows the deleted state when a compared setup is deleted on another device', async () => {
    const { account, setups } = await openComparison();

    await account.deleteRecord('setups', setups[0]);
    await advanceTime(1000);

    expect(screen.getByText('This setup was deleted')).toBeOnTheScreen();
  });
});
