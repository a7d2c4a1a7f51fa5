import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';

import DatedSessionRow from './DatedSessionRow';
import KeyFigures from './KeyFigures';
import { CARD_PADDING, SPACING } from '../../constants/layout';
import { summarizePace } from '../../domain/sessionHistory';
import useOpenSession from '../../hooks/useOpenSession';
import { selectSessionAnalysis } from '../../store/sessionSelectors';
import { formatCount } from '../../utils/text';
import RowGroup from '../cards/RowGroup';
import Button from '../ui/Button';
import Text from '../ui/Text';

const INITIAL_ROW_COUNT = 3;
const PAGE_SIZE = 20;

/** The combined pace of `venue.sessions`, above the newest of them. */
const VenuePaceCard = ({ venue: { name, sessions } }) => {
  const openSession = useOpenSession();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const analyses = useSelector(
    (state) => sessions.map(({ id }) => selectSessionAnalysis(state, id)),
    shallowEqual,
  );

  return (
    <RowGroup>
      <View style={styles.summary}>
        <View style={styles.titleRow}>
          <Text role="heading" variant="bodyStrong" numberOfLines={2} style={styles.title}>
            {name}
          </Text>
          <Text variant="caption" color="secondaryText">
            {formatCount(sessions.length, 'session')}
          </Text>
        </View>
        <KeyFigures analysis={summarizePace(analyses)} />
      </View>
      {sessions.slice(0, rowCount).map((session) => (
        <DatedSessionRow key={session.id} session={session} onPress={() => openSession(session)} />
      ))}
      {sessions.length > rowCount && (
        <Button
          label="Show earlier sessions"
          variant="plain"
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </RowGroup>
  );
};

const styles = StyleSheet.create({
  summary: { gap: SPACING.sm, padding: CARD_PADDING },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
});

export default VenuePaceCard;
