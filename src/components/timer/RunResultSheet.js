import { useDispatch } from 'react-redux';

import RunResultCard from './RunResultCard';
import { resumeRun } from '../../store/timer/timerThunks';
import SessionRecordSheet from '../racing/SessionRecordSheet';
import VenueField from '../racing/VenueField';
import Notice from '../ui/Notice';

/**
 * Takes the result of a session that has just finished. Resume and Discard come first, so that
 * they are outside the lap button's area, where a late tap can land.
 */
const RunResultSheet = ({ run: { session, laps }, onDiscard, onClose }) => {
  const dispatch = useDispatch();

  return (
    <SessionRecordSheet
      title={session.label}
      subtitle="Finished and saved"
      saveLabel="Done"
      session={session}
      onClose={onClose}
    >
      <Notice tone="info" action={{ label: 'Resume', onPress: () => dispatch(resumeRun(session)) }}>
        Still racing?
      </Notice>
      {laps.length > 0 ? (
        <RunResultCard session={session} />
      ) : (
        <Notice action={{ label: 'Discard run', onPress: onDiscard }}>No laps were timed.</Notice>
      )}
      {!session.eventId && <VenueField />}
    </SessionRecordSheet>
  );
};

export default RunResultSheet;
