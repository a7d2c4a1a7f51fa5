import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faUser } from '@fortawesome/free-solid-svg-icons/faUser';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import RECORD_FIELDS from '../../constants/recordFields.json';
import Card from '../cards/Card';
import TextField from '../forms/TextField';
import FormSheet from '../modals/FormSheet';
import IconButton from '../ui/IconButton';
import IconCircle from '../ui/IconCircle';
import Text from '../ui/Text';

/** `onChange` receives the changed fields of `user`. */
const ProfileCard = ({ user: { displayName, email }, onChange }) => {
  const [isEditing, setIsEditing] = useState(false);

  return (
    <Card style={styles.card}>
      <IconCircle icon={faUser} size={52} color="onHighlight" backgroundColor="highlight" />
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

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.sm },
  text: { flex: 1 },
});

export default ProfileCard;
