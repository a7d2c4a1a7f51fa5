import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import Form from '../../src/components/forms/Form';
import TextField from '../../src/components/forms/TextField';
import Toast from '../../src/components/overlays/Toast';
import Button from '../../src/components/ui/Button';
import Figure from '../../src/components/ui/Figure';
import SwitchRow from '../../src/components/ui/SwitchRow';
import { ToastProvider, useShowToast } from '../../src/contexts/ToastContext';

const NotesForm = () => (
  <Form form={useForm()}>
    <TextField name="notes" label="Notes" multiline />
  </Form>
);

const SaveButton = () => {
  const showToast = useShowToast();

  return <Button label="Save" onPress={() => showToast({ message: 'Template saved' })} />;
};

test('a multiline field leaves scrolling to its form', () => {
  render(<NotesForm />);

  expect(screen.getByLabelText('Notes')).toHaveProp('scrollEnabled', false);
});

test('text that shrinks to fit has no fixed line height', () => {
  render(<Figure label="Best lap" value="19.214" />);

  expect(StyleSheet.flatten(screen.getByText('19.214').props.style).lineHeight).toBeUndefined();
});

test('a switch passes its label to the native control', () => {
  render(<SwitchRow label="Repeat" value={false} onChange={jest.fn()} />);

  expect(screen.getByLabelText('Repeat')).toHaveProp('accessibilityLabel', 'Repeat');
});

test('a tap on the label of a switch toggles it', () => {
  const handleChange = jest.fn();
  render(<SwitchRow label="Repeat" value={false} onChange={handleChange} />);

  fireEvent.press(screen.getByText('Repeat'));

  expect(handleChange).toHaveBeenCalledWith(true);
});

describe('a toast', () => {
  const showToast = () => fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  const advanceTime = (durationMs) => act(() => jest.advanceTimersByTime(durationMs));

  beforeEach(() => {
    render(
      <ToastProvider>
        <SaveButton />
        <Toast />
      </ToastProvider>,
    );
  });

  test('is announced to a screen reader', () => {
    showToast();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Template saved');
  });

  test('is hidden after its duration', () => {
    showToast();

    advanceTime(5000);

    expect(screen.queryByText('Template saved')).toBeNull();
  });

  test('gets its full duration when it replaces one with the same message', () => {
    showToast();
    advanceTime(3000);

    showToast();
    advanceTime(3000);

    expect(screen.getByText('Template saved')).toBeOnTheScreen();
  });
});
