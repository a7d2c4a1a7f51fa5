import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { useIsFocused, useNavigation } from '@react-navigation/native';

import Header from './Header';
import Screen from './Screen';
import ScreenScrollView from './ScreenScrollView';
import { useIsTableLoaded } from '../../hooks/useRecords';
import EmptyView from '../ui/EmptyView';
import LoadingView from '../ui/LoadingView';

/** Replaces a screen whose record of `table` no longer exists. `noun` names it: "car". */
const MissingRecordScreen = ({ table, noun }) => {
  const navigation = useNavigation();
  const isLoaded = useIsTableLoaded(table);
  // An unfocused screen is closing because the user deleted the record here.
  const isFocused = useIsFocused();

  return (
    <Screen header={<Header title="" />}>
      <ScreenScrollView>
        {!isLoaded && <LoadingView />}
        {isLoaded && isFocused && (
          <EmptyView
            icon={faTrashCan}
            title={`This ${noun} was deleted`}
            message="It was removed, perhaps on another device."
            action={{ label: 'Go back', onPress: () => navigation.goBack() }}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
};

export default MissingRecordScreen;
