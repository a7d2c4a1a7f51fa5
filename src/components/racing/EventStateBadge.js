import { formatDaysToGo } from '../../domain/raceEvents';
import Badge from '../ui/Badge';

/** Shows "Active", "Finished", or the days to go of a planned event. */
const EventStateBadge = ({ event, state, today, isOnBrand = false }) => {
  if (state === 'active') return <Badge label="Active" />;

  return (
    <Badge
      label={state === 'planned' ? formatDaysToGo(event, today) : 'Finished'}
      tone={isOnBrand ? 'onPhoto' : 'neutral'}
    />
  );
};

export default EventStateBadge;
