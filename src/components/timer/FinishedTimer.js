import { faChartLine } from '@fortawesome/free-solid-svg-icons/faChartLine';
import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';

import RunResultCard from './RunResultCard';
import RunResultSheet from './RunResultSheet';
import { deleteRecord } from '../../store/records/recordThunks';
import { withReminderCorrections } from '../../store/reminders/withReminderCorrections';
import Header from '../layout/Header';
import Screen from '../layout/Screen';
import ScreenScrollView from '../layout/ScreenScrollView';
import Button from '../ui/Button';

/** A session that finished while the timer showed it. The recording device asks for its result. */
const FinishedTimer = ({ run, isRecordingDevice, onOpenAnalysis }) => {
  const { session } = run;
  const dispatch = useDispatch();
  const navigation = useNavigation();

  const discardSession = () => {
    navigation.goBack();
    dispatch(withReminderCorrections(deleteRecord('timingSessions', session)));
  };

  return (
    <Screen header={<Header title={session.label} subtitle="Finished" backIcon={faChevronDown} />}>
      <ScreenScrollView>
        <RunResultCard session={session} />
        <Button
          label="Open the analysis"
          icon={faChartLine}
          variant="highlight"
          onPress={onOpenAnalysis}
        />
      </ScreenScrollView>
      {isRecordingDevice && (
        <RunResultSheet run={run} onDiscard={discardSession} onClose={onOpenAnalysis} />
      )}
    </Screen>
  );
};

export default FinishedTimer;
