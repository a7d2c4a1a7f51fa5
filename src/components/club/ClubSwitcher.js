import { faRightLeft } from '@fortawesome/free-solid-svg-icons/faRightLeft';
import { faUsers } from '@fortawesome/free-solid-svg-icons/faUsers';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';

import UnreadBadge from './UnreadBadge';
import { formatUnreadCount } from '../../domain/club/chat';
import { selectTotalUnreadCount, selectUnreadMessages } from '../../store/club/chatSelectors';
import { selectClubs, selectRoster } from '../../store/club/clubSelectors';
import { showClub } from '../../store/club/clubThunks';
import { formatCount, joinDetails } from '../../utils/text';
import OptionSheet from '../modals/OptionSheet';
import IconButton from '../ui/IconButton';

const selectClubSubtitles = (state) =>
  selectClubs(state).map(({ id }) => {
    const unreadCount = selectUnreadMessages(state, id).length;
    return joinDetails(
      formatCount(selectRoster(state, id).members.length, 'member'),
      unreadCount > 0 && `${formatUnreadCount(unreadCount)} unread`,
    );
  });

/** A header button for a member of several clubs. Its badge counts the other clubs' messages. */
const ClubSwitcher = ({ activeClubId }) => {
  const dispatch = useDispatch();
  const clubs = useSelector(selectClubs);
  const subtitles = useSelector(selectClubSubtitles, shallowEqual);
  const otherUnreadCount = useSelector(
    (state) => selectTotalUnreadCount(state) - selectUnreadMessages(state, activeClubId).length,
  );
  const [isOpen, setIsOpen] = useState(false);
  if (clubs.length < 2) return null;

  return (
    <View>
      <IconButton
        icon={faRightLeft}
        label="Switch club"
        size={18}
        onPress={() => setIsOpen(true)}
      />
      {otherUnreadCount > 0 && <UnreadBadge count={otherUnreadCount} style={styles.badge} />}
      {isOpen && (
        <OptionSheet
          title="Your clubs"
          options={clubs.map(({ id, name }, index) => ({
            value: id,
            label: name,
            subtitle: subtitles[index],
            icon: faUsers,
          }))}
          value={activeClubId}
          onChange={(clubId) => dispatch(showClub(clubId))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: -2, right: -4, pointerEvents: 'none' },
});

export default ClubSwitcher;
