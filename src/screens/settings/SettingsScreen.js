import { faRightFromBracket } from '@fortawesome/free-solid-svg-icons/faRightFromBracket';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import Card from '../../components/cards/Card';
import RowGroup from '../../components/cards/RowGroup';
import Header from '../../components/layout/Header';
import Screen from '../../components/layout/Screen';
import ScreenScrollView from '../../components/layout/ScreenScrollView';
import ConfirmDialog from '../../components/modals/ConfirmDialog';
import ChipGroup from '../../components/ui/ChipGroup';
import ListRow from '../../components/ui/ListRow';
import SectionHeading from '../../components/ui/SectionHeading';
import { selectUser } from '../../store/auth/authSlice';
import { signOut } from '../../store/auth/authThunks';
import { updateRecord } from '../../store/records/recordThunks';

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'day', label: 'Day' },
  { value: 'night', label: 'Night' },
];

const SettingsScreen = () => {
  const dispatch = useDispatch();
  const user = useSelector(selectUser);
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);

  return (
    <Screen header={<Header title="Settings" isTab />}>
      <ScreenScrollView>
        <SectionHeading title="Theme" />
        <Card>
          <ChipGroup
            label="Theme"
            options={THEME_OPTIONS}
            value={user.themePref}
            onChange={(themePref) => dispatch(updateRecord('users', user, { themePref }))}
          />
        </Card>
        <RowGroup>
          <ListRow
            icon={faRightFromBracket}
            title="Sign out"
            onPress={() => setIsConfirmingSignOut(true)}
          />
        </RowGroup>
      </ScreenScrollView>
      {isConfirmingSignOut && (
        <ConfirmDialog
          title="Sign out?"
          message="Your records and any unsent changes are removed from this phone."
          confirmLabel="Sign out"
          onConfirm={() => dispatch(signOut())}
          onClose={() => setIsConfirmingSignOut(false)}
        />
      )}
    </Screen>
  );
};

export default SettingsScreen;
