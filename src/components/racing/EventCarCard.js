import { faCarSide } from '@fortawesome/free-solid-svg-icons/faCarSide';
import { useNavigation } from '@react-navigation/native';

import { useRecord, useRecords } from '../../hooks/useRecords';
import RowGroup from '../cards/RowGroup';
import ListRow from '../ui/ListRow';

/** An event's car and setup. Without a car it leads to the event's form, or to an empty garage. */
const EventCarCard = ({ event, onEditEvent }) => {
  const navigation = useNavigation();
  const hasCars = useRecords('cars').length > 0;
  const car = useRecord('cars', event.carId);
  const setup = useRecord('setups', event.setupId);
  const openGarage = () => navigation.popTo('Home', { screen: 'Garage' });

  return (
    <RowGroup>
      {car ? (
        <ListRow
          icon={faCarSide}
          title={car.name}
          subtitle={setup ? `Setup: ${setup.name}` : 'No setup chosen'}
          hasChevron
          onPress={() => navigation.navigate('Car', { carId: car.id })}
        />
      ) : (
        <ListRow
          icon={faCarSide}
          title={hasCars ? 'Choose a car' : 'Add a car to your garage'}
          subtitle="Runs then count toward its history"
          hasChevron
          onPress={hasCars ? onEditEvent : openGarage}
        />
      )}
    </RowGroup>
  );
};

export default EventCarCard;
