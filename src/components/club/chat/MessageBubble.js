import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { View } from 'react-native';

import { CARD_PADDING, RADIUS, SPACING } from '../../../constants/layout';
import useThemedStyles from '../../../hooks/useThemedStyles';
import { formatTime } from '../../../utils/dates';
import Photo from '../../photos/Photo';
import Icon from '../../ui/Icon';
import Text from '../../ui/Text';
import Touchable from '../../ui/Touchable';

const MessageBubble = ({ message, authorName, isOwn, isSending, onPress, onLongPress }) => {
  const styles = useThemedStyles(buildStyles);
  const { text, photoPath, sentAt } = message;
  const statusColor = isOwn ? 'onBrandSecondary' : 'secondaryText';

  return (
    <Touchable
      style={[
        styles.bubble,
        isOwn ? styles.ownBubble : styles.otherBubble,
        photoPath && styles.photoBubble,
      ]}
      onPress={onPress}
      onLongPress={onLongPress}
    >
      {authorName && (
        <Text variant="captionStrong" color="secondaryText" numberOfLines={1}>
          {authorName}
        </Text>
      )}
      {photoPath && <Photo path={photoPath} style={styles.photo} />}
      {Boolean(text) && <Text color={isOwn ? 'onBrand' : 'text'}>{text}</Text>}
      <View style={styles.status}>
        {isSending && <Icon icon={faClock} size={11} color={statusColor} />}
        <Text variant="caption" color={statusColor} style={styles.statusText}>
          {isSending ? 'Sending' : formatTime(sentAt)}
        </Text>
      </View>
    </Touchable>
  );
};

const buildStyles = ({ colors }) => ({
  bubble: {
    maxWidth: '82%',
    gap: 2,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: SPACING.sm,
    borderRadius: 18,
  },
  ownBubble: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: SPACING.xs,
    backgroundColor: colors.brandRaised,
  },
  otherBubble: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: SPACING.xs,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  photoBubble: { width: '72%' },
  photo: { aspectRatio: 4 / 3, marginHorizontal: -6, marginBottom: 2, borderRadius: RADIUS.button },
  status: { flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-end', gap: SPACING.xs },
  statusText: { fontSize: 11, lineHeight: 14 },
});

export default MessageBubble;
