import { faChartLine } from '@fortawesome/free-solid-svg-icons/faChartLine';
import { faPaste } from '@fortawesome/free-solid-svg-icons/faPaste';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faStopwatch } from '@fortawesome/free-solid-svg-icons/faStopwatch';
import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { useCallback, useMemo, useState } from 'react';

import DeleteSessionDialog from '../../components/analysis/DeleteSessionDialog';
import FigureGrid from '../../components/analysis/FigureGrid';
import LapRow from '../../components/analysis/LapRow';
import PersonalBestCard from '../../components/analysis/PersonalBestCard';
import LapRepair from '../../components/analysis/repair/LapRepair';
import SessionChart from '../../components/analysis/SessionChart';
import SessionDetails from '../../components/analysis/SessionDetails';
import SessionHeader from '../../components/analysis/SessionHeader';
import TimeLostNotice from '../../components/analysis/TimeLostNotice';
import AddLapsSheet from '../../components/lapImport/AddLapsSheet';
import GroupedList from '../../components/layout/GroupedList';
import MissingRecordScreen from '../../components/layout/MissingRecordScreen';
import Screen from '../../components/layout/Screen';
import SessionFormSheet from '../../components/racing/SessionFormSheet';
import EmptyView from '../../components/ui/EmptyView';
import LoadingView from '../../components/ui/LoadingView';
import { buildLapRows, prependFirstCrossingRow } from '../../domain/lapRows';
import { listFigures } from '../../domain/sessionFigures';
import { getVenueKey } from '../../domain/sessionHistory';
import { useIsTableLoaded, useRecord } from '../../hooks/useRecords';
import useSessionReport from '../../hooks/useSessionReport';

const SessionAnalysis = ({ session, navigation }) => {
  const report = useSessionReport(session);
  const { laps, analysis, venue } = report;
  const areLapsLoaded = useIsTableLoaded('laps');
  const [sheet, setSheet] = useState(null);
  const lapRows = useMemo(() => buildLapRows(session, laps, analysis), [session, laps, analysis]);
  const listRows = areLapsLoaded ? prependFirstCrossingRow(session, lapRows) : [];

  const closeSheet = () => setSheet(null);
  const openAddLaps = () => setSheet({ type: 'addLaps' });
  const openLapMenu = useCallback((row) => setSheet({ type: 'repair', row, step: 'menu' }), []);
  const openProgress = () =>
    navigation.navigate('Progress', { carId: session.carId, venueKey: getVenueKey(venue) });

  const menuItems = [
    areLapsLoaded && { icon: faPaste, title: 'Add laps', onPress: openAddLaps },
    areLapsLoaded && {
      icon: faPen,
      title: 'Edit session',
      onPress: () => setSheet({ type: 'edit' }),
    },
    { icon: faChartLine, title: 'See progress', onPress: openProgress },
    {
      icon: faTrashCan,
      title: 'Delete session',
      isDestructive: true,
      onPress: () => setSheet({ type: 'delete' }),
    },
  ];

  const figures = listFigures(analysis);
  const summary = (
    <>
      <FigureGrid figures={figures.filter(({ isOptional }) => !isOptional)} analysis={analysis} />
      <PersonalBestCard report={report} onPress={openProgress} />
      <SessionChart lapRows={lapRows} analysis={analysis} />
      <TimeLostNotice session={session} lapRows={lapRows} analysis={analysis} />
      <FigureGrid
        figures={figures.filter(({ isOptional }) => isOptional)}
        analysis={analysis}
        hasLongLabels
      />
    </>
  );

  const emptyView = (
    <EmptyView
      icon={faStopwatch}
      title={session.firstCrossingMs === null ? 'No laps yet' : 'No full laps yet'}
      message="Type the lap times, or paste them from the track's timing system."
      action={{ label: 'Add laps', icon: faPaste, onPress: openAddLaps }}
    />
  );

  return (
    <Screen
      header={
        <SessionHeader report={report} hasResult={listRows.length > 0} menuItems={menuItems} />
      }
    >
      <GroupedList
        sections={[{ key: 'laps', data: listRows }]}
        renderRow={(row) => <LapRow row={row} onPress={openLapMenu} />}
        header={areLapsLoaded && (laps.length > 0 ? summary : emptyView)}
        emptyView={!areLapsLoaded && <LoadingView />}
        ListFooterComponent={areLapsLoaded ? <SessionDetails report={report} /> : null}
      />
      {sheet?.type === 'addLaps' && <AddLapsSheet session={session} onClose={closeSheet} />}
      {sheet?.type === 'edit' && <SessionFormSheet session={session} onClose={closeSheet} />}
      {sheet?.type === 'delete' && <DeleteSessionDialog report={report} onClose={closeSheet} />}
      {sheet?.type === 'repair' && (
        <LapRepair
          report={report}
          row={sheet.row}
          step={sheet.step}
          onOpenStep={(step) => setSheet({ ...sheet, step })}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
};

const SessionScreen = ({ route, navigation }) => {
  const session = useRecord('timingSessions', route.params.sessionId);
  if (!session) return <MissingRecordScreen table="timingSessions" noun="session" />;
  return <SessionAnalysis session={session} navigation={navigation} />;
};

export default SessionScreen;
