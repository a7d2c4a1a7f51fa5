import { faCalendarDay } from '@fortawesome/free-solid-svg-icons/faCalendarDay';
import { faSliders } from '@fortawesome/free-solid-svg-icons/faSliders';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { CARD_PADDING, SPACING } from '../../constants/layout';
import { useRecord } from '../../hooks/useRecords';
import { formatLongDate, formatTime } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import RowGroup from '../cards/RowGroup';
import ListRow from '../ui/ListRow';
import SectionHeading from '../ui/SectionHeading';
import Text from '../ui/Text';

const SessionDetails = ({ report: { session, venue } }) => {
  const navigation = useNavigation();
  const setup = useRecord('setups', session.setupId);

  return (
    <View style={styles.details}>
      <SectionHeading title="About this session" />
      <RowGroup>
        <ListRow
          icon={faCalendarDay}
          title={formatLongDate(session.startedAt)}
          subtitle={joinDetails(formatTime(session.startedAt), venue)}
        />
        {setup && (
          <ListRow
            icon={faSliders}
            title={setup.name}
            subtitle="Setup"
            hasChevron
            onPress={() => navigation.navigate('Setup', { setupId: setup.id })}
          />
        )}
        {Boolean(session.notes) && <Text style={styles.notes}>{session.notes}</Text>}
      </RowGroup>
    </View>
  );
};

const styles = StyleSheet.create({
  details: { gap: SPACING.sm },
  notes: { padding: CARD_PADDING },
});

export default SessionDetails;
