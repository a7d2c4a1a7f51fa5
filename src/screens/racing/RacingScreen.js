import { faChartLine } from '@fortawesome/free-solid-svg-icons/faChartLine';
import { faListCheck } from '@fortawesome/free-solid-svg-icons/faListCheck';
import { faPaste } from '@fortawesome/free-solid-svg-icons/faPaste';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faStopwatch } from '@fortawesome/free-solid-svg-icons/faStopwatch';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import FlagArtwork from '../../components/artwork/FlagArtwork';
import AddLapsSheet from '../../components/lapImport/AddLapsSheet';
import Header from '../../components/layout/Header';
import Screen from '../../components/layout/Screen';
import ScreenScrollView from '../../components/layout/ScreenScrollView';
import RaceEventFormSheet from '../../components/racing/RaceEventFormSheet';
import RacingList from '../../components/racing/RacingList';
import AddButton from '../../components/ui/AddButton';
import Button from '../../components/ui/Button';
import EmptyView from '../../components/ui/EmptyView';
import IconButton from '../../components/ui/IconButton';
import LoadingView from '../../components/ui/LoadingView';
import { SPACING } from '../../constants/layout';
import { useIsTableLoaded, useRecords } from '../../hooks/useRecords';

const RacingScreen = ({ navigation }) => {
  const events = useRecords('raceEvents');
  const sessions = useRecords('timingSessions');
  const isLoaded = useIsTableLoaded('raceEvents');
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const openEventForm = () => setOpenSheet('event');

  const header = (
    <Header
      title="Racing"
      isTab
      actions={
        <>
          <Button
            label="Progress"
            icon={faChartLine}
            variant="plainOnBrand"
            isPill
            onPress={() => navigation.navigate('Progress', {})}
          />
          <IconButton
            icon={faListCheck}
            label="Checklist templates"
            onPress={() => navigation.navigate('ChecklistTemplates')}
          />
        </>
      }
    >
      <View style={styles.shortcuts}>
        <Button
          label="Quick practice"
          icon={faStopwatch}
          variant="solidOnBrand"
          style={styles.shortcut}
          onPress={() => navigation.navigate('Timer')}
        />
        <Button
          label="Add laps"
          icon={faPaste}
          variant="outlineOnBrand"
          style={styles.shortcut}
          onPress={() => setOpenSheet('laps')}
        />
      </View>
    </Header>
  );

  const emptyView = (
    <EmptyView
      artwork={<FlagArtwork />}
      title="No races yet"
      message="Plan a race weekend, tick off the checklist and time every run."
      action={{ label: 'Add your first event', icon: faPlus, onPress: openEventForm }}
    />
  );

  return (
    <Screen header={header}>
      {events.length + sessions.length > 0 ? (
        <>
          <RacingList />
          <AddButton label="Add an event" onPress={openEventForm} />
        </>
      ) : (
        <ScreenScrollView>{isLoaded ? emptyView : <LoadingView />}</ScreenScrollView>
      )}
      {openSheet === 'event' && (
        <RaceEventFormSheet
          onSaved={(eventId) => navigation.navigate('RaceEvent', { eventId })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'laps' && (
        <AddLapsSheet
          onSaved={(sessionId) => navigation.navigate('Session', { sessionId })}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  shortcuts: { flexDirection: 'row', gap: SPACING.sm },
  shortcut: { flexGrow: 1, flexShrink: 1 },
});

export default RacingScreen;
