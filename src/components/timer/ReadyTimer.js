import { useForm, useWatch } from 'react-hook-form';
import { ScrollView, StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import MuteButton from './MuteButton';
import TimerButton from './TimerButton';
import TimerLayout, { LAP_BUTTON_HEIGHT } from './TimerLayout';
import TimerOptionFields from './TimerOptionFields';
import TypeLapsButton from './TypeLapsButton';
import useTimerClock from './useTimerClock';
import { SCREEN_GUTTER, SPACING } from '../../constants/layout';
import { useServices } from '../../contexts/ServicesContext';
import { getInitialOptions } from '../../domain/timer/timerOptions';
import { GRID_COUNTDOWN_SECONDS } from '../../domain/timer/timerRules';
import useDeviceValue from '../../hooks/useDeviceValue';
import { useRecords } from '../../hooks/useRecords';
import { getLastOptionsKey } from '../../store/timer/timerSelectors';
import { startRun } from '../../store/timer/timerThunks';
import Form from '../forms/Form';

const START_MESSAGES = {
  rolling: 'Tap as the car crosses the line',
  grid: `Tap for a ${GRID_COUNTDOWN_SECONDS}-second countdown`,
};

/** The timer before its start. `event` is undefined for a quick practice. */
const ReadyTimer = ({ event, onLapsTyped }) => {
  const dispatch = useDispatch();
  const { haptics } = useServices();
  const timerClock = useTimerClock();
  const cars = useRecords('cars');
  const setups = useRecords('setups');
  const [lastOptions] = useDeviceValue(getLastOptionsKey(event));
  const form = useForm({ defaultValues: getInitialOptions({ lastOptions, event, cars, setups }) });
  const options = useWatch({ control: form.control });

  const handleStart = (timestamp) => {
    timerClock.alignWithWallClock();
    dispatch(startRun(event, form.getValues(), timerClock.convertTimestamp(timestamp)));
    haptics.playImpact();
  };

  return (
    <TimerLayout title="Timer" subtitle={event?.name ?? 'Quick practice'} actions={<MuteButton />}>
      <ScrollView style={styles.options} contentContainerStyle={styles.fields}>
        <Form form={form}>
          <TimerOptionFields />
        </Form>
        <TypeLapsButton
          label="Enter laps by hand"
          event={event}
          timerOptions={options}
          onSaved={onLapsTyped}
        />
      </ScrollView>
      <TimerButton
        label="Start"
        message={START_MESSAGES[options.startType]}
        style={styles.startButton}
        onTouchDown={handleStart}
      />
    </TimerLayout>
  );
};

const styles = StyleSheet.create({
  options: { flexGrow: 0, marginHorizontal: -SCREEN_GUTTER },
  fields: {
    gap: SPACING.md,
    paddingHorizontal: SCREEN_GUTTER,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
  },
  // Start lies within the lap button's area, so the thumb can stay where it is.
  startButton: { flexGrow: 1, maxHeight: LAP_BUTTON_HEIGHT, marginTop: 'auto' },
});

export default ReadyTimer;
