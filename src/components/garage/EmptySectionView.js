import { faClockRotateLeft } from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';

import { getLogCategory } from '../../domain/garage/logValues';
import { useIsTableLoaded } from '../../hooks/useRecords';
import EmptyView from '../ui/EmptyView';
import LoadingView from '../ui/LoadingView';

const MESSAGES_BY_CATEGORY = {
  tuning: 'Note each adjustment, so you can go back to what worked.',
  engine: 'Track plugs, filters, bearings and motor work.',
  service: 'Record cleanups, rebuilds and worn parts.',
  transmission: 'Keep up with diffs, clutch, gears and driveshafts.',
  tires: 'Remember which compounds worked, and how long each set lasted.',
};

/** The empty state of a log `category`, or of the whole history when it is null. */
const EmptySectionView = ({ category, onAdd }) => {
  const isLoaded = useIsTableLoaded('maintenanceLogs');
  if (!isLoaded) return <LoadingView />;

  const action = onAdd && { label: 'Add your first entry', icon: faPlus, onPress: onAdd };
  if (category === null) {
    return (
      <EmptyView
        icon={faClockRotateLeft}
        title="No history yet"
        message="Every job, race and setup of this car shows up here."
        action={action}
      />
    );
  }

  const { icon, label } = getLogCategory(category);
  return (
    <EmptyView
      icon={icon}
      title={`Nothing in ${label} yet`}
      message={MESSAGES_BY_CATEGORY[category]}
      action={action}
    />
  );
};

export default EmptySectionView;
