import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import MessageBubble from './MessageBubble';
import { SPACING } from '../../../constants/layout';
import { formatMessageDay } from '../../../domain/club/chat';
import { getMemberName } from '../../../domain/club/members';
import useCurrentTime from '../../../hooks/useCurrentTime';
import useDelivery from '../../../hooks/useDelivery';
import { toDateString } from '../../../utils/dates';
import SectionHeading from '../../ui/SectionHeading';
import DeliveryFailure from '../DeliveryFailure';

const DaySeparator = ({ sentAt }) => {
  const today = toDateString(useCurrentTime());

  return <SectionHeading title={formatMessageDay(sentAt, today)} style={styles.daySeparator} />;
};

/** `previousMessage` is the one before `message` in time, or undefined. */
const MessageRow = ({ message, previousMessage, roster, onOpenMessage, onOpenPhoto }) => {
  const delivery = useDelivery(message.id);
  const { authorId, sentAt, photoPath } = message;
  const isOwn = authorId === roster.userId;
  const isFirstOfDay =
    !previousMessage || toDateString(previousMessage.sentAt) !== toDateString(sentAt);
  const isFollowUp = !isFirstOfDay && authorId !== null && previousMessage.authorId === authorId;

  return (
    <View style={isFollowUp ? styles.followUpRow : styles.row}>
      {isFirstOfDay && <DaySeparator sentAt={sentAt} />}
      <MessageBubble
        message={message}
        authorName={isOwn || isFollowUp ? null : getMemberName(roster, authorId)}
        isOwn={isOwn}
        isSending={delivery.isSending}
        onPress={() => (photoPath ? onOpenPhoto(photoPath) : onOpenMessage(message))}
        onLongPress={() => onOpenMessage(message)}
      />
      {delivery.failedChange && <DeliveryFailure delivery={delivery} style={styles.failure} />}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { paddingTop: 10 },
  followUpRow: { paddingTop: 3 },
  daySeparator: { alignSelf: 'center', marginTop: 6, marginBottom: SPACING.md },
  failure: { alignItems: 'flex-end', paddingTop: SPACING.xs },
});

export default memo(MessageRow);
