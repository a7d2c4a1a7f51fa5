import { StyleSheet } from 'react-native';

import Card from './Card';
import { SPACING } from '../../constants/layout';
import Text from '../ui/Text';

/** A record's notes, as selectable text. It renders nothing when there are none. */
const NotesCard = ({ title = 'Notes', notes }) => {
  if (!notes) return null;

  return (
    <Card style={styles.card}>
      <Text role="heading" variant="label" color="secondaryText" numberOfLines={1}>
        {title}
      </Text>
      <Text selectable>{notes}</Text>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
});

export default NotesCard;
