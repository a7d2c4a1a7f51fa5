import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { useState } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/layout';
import RECORD_FIELDS from '../../constants/recordFields.json';
import { getInitials } from '../../domain/club/members';
import useThemedStyles from '../../hooks/useThemedStyles';
import Card from '../cards/Card';
import TextField from '../forms/TextField';
import FormSheet from '../modals/FormSheet';
import IconButton from '../ui/IconButton';
import Text from '../ui/Text';

/** `onChange` receives the changed fields of `user`. */
const ProfileCard = ({ user: { displayName = '', email }, onChange }) => {
  const styles = useThemedStyles(buildStyles);
  const [isEditing, setIsEditing] = useState(false);

  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.avatar}>
        <Text variant="figure" color="onHighlight" allowFontScaling={false}>
          {getInitials(displayName)}
        </Text>
      </View>
      <View style={styles.text}>
        <Text variant="figure" numberOfLines={2}>
          {displayName}
        </Text>
        <Text variant="caption" color="secondaryText" numberOfLines={1} ellipsizeMode="middle">
          {email}
        </Text>
      </View>
      <IconButton
        icon={faPen}
        label="Change name"
        color="primary"
        backgroundColor="muted"
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <FormSheet
          title="Change name"
          defaultValues={{ displayName }}
          onSave={onChange}
          onClose={() => setIsEditing(false)}
        >
          <TextField
            name="displayName"
            label="Your name"
            hint="Members of your clubs see this name."
            autoComplete="name"
            autoCapitalize="words"
            limits={RECORD_FIELDS.users.displayName}
            requiredMessage="Enter your name."
          />
        </FormSheet>
      )}
    </Card>
  );
};

const buildStyles = ({ colors }) => ({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.sm },
  avatar: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.highlight,
  },
  text: { flex: 1 },
});

export default ProfileCard;
