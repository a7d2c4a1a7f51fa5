import { faKey } from '@fortawesome/free-solid-svg-icons/faKey';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useState } from 'react';
import { useSelector } from 'react-redux';

import RostrumArtwork from '../../components/artwork/RostrumArtwork';
import ClubHome from '../../components/club/ClubHome';
import CreateClubSheet from '../../components/club/CreateClubSheet';
import JoinClubSheet from '../../components/club/JoinClubSheet';
import Header from '../../components/layout/Header';
import Screen from '../../components/layout/Screen';
import ScreenScrollView from '../../components/layout/ScreenScrollView';
import EmptyView from '../../components/ui/EmptyView';
import LoadingView from '../../components/ui/LoadingView';
import useClubExitToast from '../../hooks/useClubExitToast';
import { useIsTableLoaded } from '../../hooks/useRecords';
import { selectActiveClub } from '../../store/club/clubSelectors';

const ClubScreen = () => {
  const club = useSelector(selectActiveClub);
  const isLoaded = useIsTableLoaded('clubs');
  const [isCreating, setIsCreating] = useState(false);
  const [isJoining, setIsJoining] = useState(false);
  const openCreateSheet = () => setIsCreating(true);
  const openJoinSheet = () => setIsJoining(true);
  useClubExitToast();

  const emptyView = (
    <EmptyView
      artwork={<RostrumArtwork />}
      title="Race with your club"
      message="Share a calendar, tasks, documents and a chat with the drivers at your track."
      action={{ label: 'Create your first club', icon: faPlus, onPress: openCreateSheet }}
      secondaryAction={{ label: 'Join with a code', icon: faKey, onPress: openJoinSheet }}
    />
  );

  return (
    <>
      {club ? (
        <ClubHome
          key={club.id}
          club={club}
          onCreateClub={openCreateSheet}
          onJoinClub={openJoinSheet}
        />
      ) : (
        <Screen header={<Header title="Club" isTab />}>
          <ScreenScrollView>{isLoaded ? emptyView : <LoadingView />}</ScreenScrollView>
        </Screen>
      )}
      {isCreating && <CreateClubSheet onClose={() => setIsCreating(false)} />}
      {isJoining && <JoinClubSheet onClose={() => setIsJoining(false)} />}
    </>
  );
};

export default ClubScreen;
