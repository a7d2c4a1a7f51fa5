import { useMemo } from 'react';

import ComparisonChart from '../../components/analysis/ComparisonChart';
import ComparisonSetups from '../../components/analysis/ComparisonSetups';
import ComparisonTable from '../../components/analysis/ComparisonTable';
import Header from '../../components/layout/Header';
import MissingRecordScreen from '../../components/layout/MissingRecordScreen';
import Screen from '../../components/layout/Screen';
import ScreenScrollView from '../../components/layout/ScreenScrollView';
import SectionHeading from '../../components/ui/SectionHeading';
import { buildComparisonRows, getComparisonNames } from '../../domain/sessionComparison';
import { useRecord } from '../../hooks/useRecords';
import useSessionReport from '../../hooks/useSessionReport';
import { joinDetails } from '../../utils/text';

/** Gives "Buggy 8" for equal names, and "Buggy 8 vs Truggy" for different ones. */
const joinNames = (names) => [...new Set(names.filter(Boolean))].join(' vs ');

const SessionComparison = ({ firstSession, secondSession }) => {
  const firstReport = useSessionReport(firstSession);
  const secondReport = useSessionReport(secondSession);
  const reports = useMemo(() => [firstReport, secondReport], [firstReport, secondReport]);
  const names = getComparisonNames(reports);
  const rows = buildComparisonRows(reports);
  const subtitle = joinDetails(
    joinNames(reports.map(({ venue }) => venue)),
    joinNames(reports.map(({ car }) => car?.name)),
  );

  return (
    <Screen header={<Header title="Compare sessions" subtitle={subtitle} />}>
      <ScreenScrollView>
        <ComparisonChart reports={reports} />
        <ComparisonTable names={names} rows={rows.filter((row) => row.isPrimary)} />
        <ComparisonSetups reports={reports} />
        <SectionHeading title="More figures" />
        <ComparisonTable names={names} rows={rows.filter((row) => !row.isPrimary)} />
      </ScreenScrollView>
    </Screen>
  );
};

const SessionComparisonScreen = ({ route }) => {
  const firstSession = useRecord('timingSessions', route.params.firstSessionId);
  const secondSession = useRecord('timingSessions', route.params.secondSessionId);
  if (!firstSession || !secondSession) {
    return <MissingRecordScreen table="timingSessions" noun="session" />;
  }
  return <SessionComparison firstSession={firstSession} secondSession={secondSession} />;
};

export default SessionComparisonScreen;
