import { faEquals } from '@fortawesome/free-solid-svg-icons/faEquals';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import NotesCard from '../../components/cards/NotesCard';
import RowGroup from '../../components/cards/RowGroup';
import Header from '../../components/layout/Header';
import MissingRecordScreen from '../../components/layout/MissingRecordScreen';
import Screen from '../../components/layout/Screen';
import ScreenScrollView from '../../components/layout/ScreenScrollView';
import SetupColumnButton from '../../components/setups/SetupColumnButton';
import SetupComparisonRow from '../../components/setups/SetupComparisonRow';
import SetupSections from '../../components/setups/SetupSections';
import Badge from '../../components/ui/Badge';
import EmptyView from '../../components/ui/EmptyView';
import SwitchRow from '../../components/ui/SwitchRow';
import { CARD_PADDING, SPACING } from '../../constants/layout';
import { compareSetupValues } from '../../domain/setups';
import { useRecord } from '../../hooks/useRecords';
import useUnits from '../../hooks/useUnits';
import { formatCount } from '../../utils/text';

const renderRow = (row) => <SetupComparisonRow key={row.key} label={row.shortLabel} row={row} />;

const CompareSetupsScreen = ({ navigation, route }) => {
  const { firstSetupId, secondSetupId } = route.params;
  const firstSetup = useRecord('setups', firstSetupId);
  const secondSetup = useRecord('setups', secondSetupId);
  const car = useRecord('cars', firstSetup?.carId);
  const units = useUnits();
  const [isDifferencesOnly, setIsDifferencesOnly] = useState(false);
  if (!firstSetup || !secondSetup) return <MissingRecordScreen table="setups" noun="setup" />;

  const rows = compareSetupValues(firstSetup.values, secondSetup.values, units);
  const differentRows = rows.filter((row) => row.isDifferent);
  const visibleRows = isDifferencesOnly ? differentRows : rows;

  // Choosing the setup of the other column swaps the two columns.
  const selectFirstSetup = (id) =>
    navigation.setParams({
      firstSetupId: id,
      secondSetupId: id === secondSetupId ? firstSetupId : secondSetupId,
    });
  const selectSecondSetup = (id) =>
    navigation.setParams({
      firstSetupId: id === firstSetupId ? secondSetupId : firstSetupId,
      secondSetupId: id,
    });

  const header = (
    <Header title="Compare setups" subtitle={car?.name}>
      <View style={styles.columns}>
        <View style={styles.summary}>
          <Badge
            label={
              differentRows.length > 0
                ? formatCount(differentRows.length, 'differs', 'differ')
                : 'Same'
            }
          />
        </View>
        <SetupColumnButton label="First setup" setup={firstSetup} onChange={selectFirstSetup} />
        <SetupColumnButton label="Second setup" setup={secondSetup} onChange={selectSecondSetup} />
      </View>
    </Header>
  );

  return (
    <Screen header={header}>
      <ScreenScrollView>
        <RowGroup>
          <SwitchRow
            label="Only differences"
            value={isDifferencesOnly}
            onChange={setIsDifferencesOnly}
          />
        </RowGroup>
        {visibleRows.length === 0 && (
          <EmptyView
            icon={faEquals}
            title="No differences"
            message="These two setups have the same values. Tap a name above to pick another."
          />
        )}
        <SetupSections fields={visibleRows} renderField={renderRow} />
        {!isDifferencesOnly &&
          [firstSetup, secondSetup].map(({ id, name, notes }) => (
            <NotesCard key={id} title={`Notes on ${name}`} notes={notes} />
          ))}
      </ScreenScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  // The indent aligns each name, without its chevron, with the values below it.
  columns: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginBottom: -SPACING.sm,
    paddingLeft: 2 * CARD_PADDING,
  },
  summary: { flex: 1, alignItems: 'flex-start', left: -CARD_PADDING },
});

export default CompareSetupsScreen;
