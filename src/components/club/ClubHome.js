import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import ClubMenu from './ClubMenu';
import { listClubSections } from './clubSections';
import ClubSwitcher from './ClubSwitcher';
import SectionTiles from './SectionTiles';
import { useIsTableLoaded } from '../../hooks/useRecords';
import useRoster from '../../hooks/useRoster';
import { selectUnreadMessages } from '../../store/club/chatSelectors';
import { selectActiveClubSection } from '../../store/club/clubSelectors';
import { showClubSection } from '../../store/club/clubThunks';
import Header from '../layout/Header';
import Screen from '../layout/Screen';
import ScreenScrollView from '../layout/ScreenScrollView';
import LoadingView from '../ui/LoadingView';

const ClubHome = ({ club, onCreateClub, onJoinClub }) => {
  const dispatch = useDispatch();
  const roster = useRoster(club.id);
  const activeValue = useSelector(selectActiveClubSection);
  const unreadCount = useSelector((state) => selectUnreadMessages(state, club.id).length);
  const sections = listClubSections(roster);
  const section = sections.find(({ value }) => value === activeValue) ?? sections[0];
  const isLoaded = useIsTableLoaded(section.table);

  const header = (
    <Header
      title={club.name}
      isTab
      actions={
        <>
          <ClubSwitcher activeClubId={club.id} />
          <ClubMenu
            club={club}
            roster={roster}
            onCreateClub={onCreateClub}
            onJoinClub={onJoinClub}
          />
        </>
      }
    >
      <SectionTiles
        sections={sections}
        value={section.value}
        unreadCount={unreadCount}
        onChange={(value) => dispatch(showClubSection(value))}
      />
    </Header>
  );

  return (
    // Keeps the chat input above the keyboard. It starts at the top of the window, so it needs no
    // offset, and Android needs the padding too because an edge-to-edge window is not resized.
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <Screen header={header}>
        {isLoaded ? (
          <section.Content club={club} roster={roster} />
        ) : (
          <ScreenScrollView>
            <LoadingView />
          </ScreenScrollView>
        )}
      </Screen>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  container: { flex: 1 },
});

export default ClubHome;
