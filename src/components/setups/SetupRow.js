import { faSliders } from '@fortawesome/free-solid-svg-icons/faSliders';

import RatingStars from './RatingStars';
import { summarizeSetup } from '../../domain/setups';
import ListRow from '../ui/ListRow';

const SetupRow = ({ setup, onPress }) => (
  <ListRow
    icon={faSliders}
    title={setup.name}
    subtitle={summarizeSetup(setup)}
    trailing={setup.rating !== null && <RatingStars rating={setup.rating} />}
    onPress={onPress}
  />
);

export default SetupRow;
