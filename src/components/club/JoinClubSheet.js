import { useDispatch } from 'react-redux';

import { parseInviteCodeInput } from '../../domain/club/members';
import { joinClub } from '../../store/club/clubThunks';
import ParsedField from '../forms/ParsedField';
import FormSheet from '../modals/FormSheet';
import Notice from '../ui/Notice';

const JoinClubSheet = ({ onClose }) => {
  const dispatch = useDispatch();

  return (
    <FormSheet
      title="Join a club"
      saveLabel="Join"
      defaultValues={{ inviteCode: null }}
      onSave={({ inviteCode }) => dispatch(joinClub(inviteCode))}
      onClose={onClose}
    >
      <ParsedField
        name="inviteCode"
        label="Invite code"
        hint="A club admin finds the 8-character code under Members."
        parseText={parseInviteCodeInput}
        requiredMessage="Enter the club's invite code."
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <Notice tone="info">
        Members will see your name. Your e-mail address, cars, laps and gear stay private.
      </Notice>
    </FormSheet>
  );
};

export default JoinClubSheet;
