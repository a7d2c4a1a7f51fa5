import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { faUsers } from '@fortawesome/free-solid-svg-icons/faUsers';
import { faUsersSlash } from '@fortawesome/free-solid-svg-icons/faUsersSlash';

import ExplanationRow from './ExplanationRow';
import RowGroup from '../cards/RowGroup';

/** Lists what account deletion removes, including `deletedClubs`, and what it keeps. */
const DeletionSummary = ({ deletedClubs = [] }) => (
  <RowGroup>
    <ExplanationRow
      icon={faTrashCan}
      title="What goes"
      text="Your account, cars, logs, setups, races, laps, gear and photos, on all your devices. Backups are cleared within 30 days."
      isDestructive
    />
    {deletedClubs.map(({ id, name }) => (
      <ExplanationRow
        key={id}
        icon={faUsersSlash}
        title={`${name} goes too`}
        text="You're its only member, so the club and everything in it is deleted."
        isDestructive
      />
    ))}
    <ExplanationRow
      icon={faUsers}
      title="What stays"
      text="What you added to a club with other members, shown as “Former member”."
    />
  </RowGroup>
);

export default DeletionSummary;
