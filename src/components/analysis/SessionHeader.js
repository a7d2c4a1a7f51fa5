import { faCodeCompare } from '@fortawesome/free-solid-svg-icons/faCodeCompare';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import ShareSessionButton from './ShareSessionButton';
import { SPACING } from '../../constants/layout';
import useScaledWindowWidth from '../../hooks/useScaledWindowWidth';
import { formatResult } from '../../utils/lapTimes';
import { joinDetails } from '../../utils/text';
import Header from '../layout/Header';
import MenuButton from '../modals/MenuButton';
import Button from '../ui/Button';
import Figure from '../ui/Figure';

const MIN_LARGE_RESULT_WIDTH = 375;
const MAX_LARGE_RESULT_LENGTH = '15/5:18.652'.length;

const SessionHeader = ({ report, hasResult, menuItems }) => {
  const { session, result, event, venue, car } = report;
  const navigation = useNavigation();
  const isNarrow = useScaledWindowWidth() < MIN_LARGE_RESULT_WIDTH;
  const resultText = formatResult(result);
  const isCompact = isNarrow || resultText.length > MAX_LARGE_RESULT_LENGTH;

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
          <Figure
            label={joinDetails(
              'Laps / time',
              session.finishPosition && `P${session.finishPosition}`,
            )}
            value={resultText}
            variant={isCompact ? 'title' : 'figureLarge'}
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
