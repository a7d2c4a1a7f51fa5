import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { sort } from 'd3-array';
import { useState } from 'react';
import { useSelector } from 'react-redux';

import CarFormSheet from '../../components/garage/CarFormSheet';
import LogFormSheet from '../../components/garage/LogFormSheet';
import GroupedList from '../../components/layout/GroupedList';
import Header from '../../components/layout/Header';
import MissingRecordScreen from '../../components/layout/MissingRecordScreen';
import Screen from '../../components/layout/Screen';
import AddButton from '../../components/ui/AddButton';
import ChipGroup from '../../components/ui/ChipGroup';
import EmptyView from '../../components/ui/EmptyView';
import IconButton from '../../components/ui/IconButton';
import ListRow from '../../components/ui/ListRow';
import { LOG_CATEGORIES } from '../../constants/garage';
import { useRecord, useRecordsByField } from '../../hooks/useRecords';
import { selectUser } from '../../store/auth/authSlice';
import { formatShortDate } from '../../utils/dates';
import { formatMoney, toMinorUnits } from '../../utils/money';

const CarScreen = ({ route }) => {
  const { carId } = route.params;
  const car = useRecord('cars', carId);
  const logs = useRecordsByField('maintenanceLogs', 'carId', carId);
  const { currency } = useSelector(selectUser);
  const [category, setCategory] = useState('service');
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);

  if (!car) return <MissingRecordScreen table="cars" noun="car" />;

  const { icon } = LOG_CATEGORIES.find(({ value }) => value === category);
  const categoryLogs = logs.filter((log) => log.category === category);

  return (
    <Screen
      header={
        <Header
          title={car.name}
          actions={
            <IconButton icon={faPen} label="Edit car" onPress={() => setSheet({ type: 'car' })} />
          }
        >
          <ChipGroup
            label="Section"
            options={LOG_CATEGORIES}
            value={category}
            isScrollable
            isOnBrand
            onChange={setCategory}
          />
        </Header>
      }
    >
      <GroupedList
        sections={[{ key: category, data: sort(categoryLogs, (log) => log.date).reverse() }]}
        renderRow={(log) => (
          <ListRow
            icon={icon}
            title={log.title}
            subtitle={formatShortDate(log.date)}
            value={log.cost && formatMoney(toMinorUnits(log.cost), currency)}
            onPress={() => setSheet({ type: 'log', log })}
          />
        )}
        emptyView={
          <EmptyView
            icon={icon}
            title="No entries yet"
            message="Log the work you do on this car."
          />
        }
        hasAddButton
      />
      <AddButton label="Add a log entry" onPress={() => setSheet({ type: 'log' })} />
      {sheet?.type === 'car' && <CarFormSheet car={car} onClose={closeSheet} />}
      {sheet?.type === 'log' && (
        <LogFormSheet car={car} log={sheet.log} newLogValues={{ category }} onClose={closeSheet} />
      )}
    </Screen>
  );
};

export default CarScreen;
