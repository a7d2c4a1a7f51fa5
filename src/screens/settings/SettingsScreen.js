import { faShieldHalved } from '@fortawesome/free-solid-svg-icons/faShieldHalved';
import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { useDispatch, useSelector } from 'react-redux';

import RowGroup from '../../components/cards/RowGroup';
import Header from '../../components/layout/Header';
import Screen from '../../components/layout/Screen';
import ScreenScrollView from '../../components/layout/ScreenScrollView';
import ChangePasswordRow from '../../components/settings/ChangePasswordRow';
import ExportRow from '../../components/settings/ExportRow';
import NotificationSettings from '../../components/settings/NotificationSettings';
import ProfileCard from '../../components/settings/ProfileCard';
import SignOutRow from '../../components/settings/SignOutRow';
import SyncStatusRow from '../../components/settings/SyncStatusRow';
import ThemeSelector from '../../components/settings/ThemeSelector';
import UnitSettings from '../../components/settings/UnitSettings';
import ListRow from '../../components/ui/ListRow';
import SectionHeading from '../../components/ui/SectionHeading';
import Text from '../../components/ui/Text';
import { useServices } from '../../contexts/ServicesContext';
import { updateUser } from '../../store/auth/accountThunks';
import { selectUser } from '../../store/auth/authSlice';

const SettingsScreen = ({ navigation }) => {
  const dispatch = useDispatch();
  const { system } = useServices();
  const user = useSelector(selectUser);
  const handleChange = (fields) => dispatch(updateUser(fields));

  return (
    <Screen header={<Header title="Settings" isTab />}>
      <ScreenScrollView>
        <ProfileCard user={user} onChange={handleChange} />
        <SectionHeading title="Theme" />
        <ThemeSelector
          value={user.themePref}
          onChange={(themePref) => handleChange({ themePref })}
        />
        <SectionHeading title="Units" />
        <UnitSettings user={user} onChange={handleChange} />
        <SectionHeading title="Notifications" />
        <NotificationSettings user={user} onChange={handleChange} />
        <SectionHeading title="Your data" />
        <RowGroup>
          <SyncStatusRow onPress={() => navigation.navigate('SyncStatus')} />
          <ExportRow />
          <ListRow
            icon={faShieldHalved}
            title="Privacy"
            hasChevron
            onPress={() => navigation.navigate('Privacy')}
          />
        </RowGroup>
        <SectionHeading title="Account" />
        <RowGroup>
          <ChangePasswordRow />
          <SignOutRow />
          <ListRow
            icon={faTrashCan}
            title="Delete my account and data"
            isDestructive
            hasChevron
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </RowGroup>
        <Text variant="caption" color="secondaryText" align="center">
          {`Rostrum ${system.getAppVersion()}`}
        </Text>
      </ScreenScrollView>
    </Screen>
  );
};

export default SettingsScreen;
