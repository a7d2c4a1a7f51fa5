import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../../../constants/layout';
import { getInitials } from '../../../domain/club/members';
import { getPaletteForId } from '../../../domain/palettes';
import Text from '../../ui/Text';

/** The member's initials, on a color that follows from the user id. */
const MemberAvatar = ({ member: { userId, displayName } }) => {
  const { body } = getPaletteForId(userId);

  return (
    <View aria-hidden style={[styles.circle, { backgroundColor: body }]}>
      <Text variant="control" color="onHighlight" allowFontScaling={false}>
        {getInitials(displayName)}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  circle: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
});

export default MemberAvatar;
