import { faCodeCompare } from '@fortawesome/free-solid-svg-icons/faCodeCompare';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import ExplainedFigure from './ExplainedFigure';
import { useResultVariant } from './figureVariants';
import ShareSessionButton from './ShareSessionButton';
import { SPACING } from '../../constants/layout';
import { formatPosition } from '../../domain/timingSessions';
import { formatResult } from '../../utils/lapTimes';
import { joinDetails } from '../../utils/text';
import Header from '../layout/Header';
import MenuButton from '../modals/MenuButton';
import Button from '../ui/Button';

const SessionHeader = ({ report, hasResult, menuItems }) => {
  const { session, result, event, venue, car } = report;
  const navigation = useNavigation();
  const resultText = formatResult(result);
  const resultVariant = useResultVariant(resultText);

  return (
    <Header
      title={session.label}
      subtitle={joinDetails(event?.name ?? venue, car?.name)}
      actions={
        <>
          {hasResult && <ShareSessionButton report={report} />}
          <MenuButton title={session.label} items={menuItems} />
        </>
      }
    >
      {hasResult && (
        <View style={styles.resultRow}>
          <ExplainedFigure
            label={joinDetails('Laps / time', formatPosition(session.finishPosition))}
            explanation="Your result as race control ranks it: all laps, excluded ones too, and the time they took from the start."
            value={resultText}
            variant={resultVariant}
            isOnBrand
          />
          <Button
            label="Compare"
            icon={faCodeCompare}
            variant="outlineOnBrand"
            isPill
            onPress={() => navigation.navigate('SessionPicker', { sessionId: session.id })}
          />
        </View>
      )}
    </Header>
  );
};

const styles = StyleSheet.create({
  resultRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});

export default SessionHeader;
