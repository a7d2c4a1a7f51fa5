import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard } from 'react-native';

import { advanceTime, fillField, pressButton, renderSignedInApp } from '../support/renderApp';

const openCarForm = async () => {
  const app = await renderSignedInApp();
  await pressButton('Add your first car');
  return app;
};

test('saves trimmed text', async () => {
  const { account } = await openCarForm();

  await fillField('Name', '  Buggy 8 ');
  await pressButton('Save');

  expect(await account.pullRecords('cars')).toMatchObject([{ name: 'Buggy 8' }]);
});

test('saves null for a blank field', async () => {
  const { account } = await openCarForm();
  await fillField('Name', 'Buggy 8');

  await fillField('Make and model', '  ');
  await pressButton('Save');

  expect(await account.pullRecords('cars')).toMatchObject([{ make: null }]);
});

test('shows an error beside an invalid field', async () => {
  await openCarForm();
  await fillField('Name', 'x'.repeat(61));

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Use at most 60 characters.');
});

test('keeps the input when another field is invalid', async () => {
  await openCarForm();
  await fillField('Make and model', 'Kyosho MP10');

  await pressButton('Save');

  expect(screen.getByLabelText('Make and model')).toHaveDisplayValue('Kyosho MP10');
});

test('announces the error of a field to a screen reader', async () => {
  await openCarForm();

  await pressButton('Save');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Give the car a name.',
  );
});

test('adds one record when Save is pressed twice', async () => {
  const { account } = await openCarForm();
  await fillField('Name', 'Buggy 8');
  const saveButton = screen.getByRole('button', { name: 'Save' });

  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });
  await advanceTime(1000);

  expect(await account.pullRecords('cars')).toHaveLength(1);
});

test('asks before discarding edits', async () => {
  await openCarForm();
  await fillField('Name', 'Buggy 8');

  await pressButton('Cancel');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('closes the keyboard, which would cover the buttons of the discard dialog', async () => {
  await openCarForm();
  await fillField('Name', 'Buggy 8');
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await pressButton('Cancel');

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test('closes an unedited form without asking', async () => {
  await openCarForm();

  await pressButton('Cancel');

  expect(screen.getByRole('button', { name: 'Add your first car' })).toBeOnTheScreen();
});

test('links to system settings when camera permission is denied', async () => {
  const { services } = await openCarForm();
  services.photoPicker.takePhoto.mockRejectedValue({ code: 'camera_permission_denied' });
  await pressButton('Add photo');
  await pressButton('Take a photo');

  await pressButton('Settings');

  expect(services.system.openSettings).toHaveBeenCalledTimes(1);
});
