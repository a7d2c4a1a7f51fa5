import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useDispatch } from 'react-redux';

import { useServices } from '../../../contexts/ServicesContext';
import { replaceRsvp } from '../../../store/club/calendarThunks';
import FieldRow from '../../forms/FieldRow';
import Button from '../../ui/Button';

const ANSWERS = [
  { value: 'yes', label: 'Going', icon: faCheck },
  { value: 'no', label: 'Not going', icon: faXmark },
];

/** `rsvp` is the user's answer to `event`, or undefined before the first one. */
const RsvpButtons = ({ event, userId, rsvp }) => {
  const dispatch = useDispatch();
  const { haptics } = useServices();

  const saveAnswer = (answer) => {
    haptics.playSelection();
    const fields = { clubId: event.clubId, clubEventId: event.id, userId, answer };
    dispatch(replaceRsvp(rsvp, fields));
  };

  return (
    <FieldRow>
      {ANSWERS.map(({ value, label, icon }) => (
        <Button
          key={value}
          role="radio"
          aria-checked={value === rsvp?.answer}
          label={label}
          icon={icon}
          variant={value === rsvp?.answer ? 'primary' : 'outline'}
          onPress={() => saveAnswer(value)}
        />
      ))}
    </FieldRow>
  );
};

export default RsvpButtons;
