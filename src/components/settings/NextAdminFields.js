import Card from '../cards/Card';
import SelectField from '../forms/SelectField';

/** One choice per club in `clubs`, held in the form's `nextAdminIdsByClubId`. */
const NextAdminFields = ({ clubs }) => (
  <Card>
    {clubs.map(({ id, name, otherMembers }) => (
      <SelectField
        key={id}
        name={`nextAdminIdsByClubId.${id}`}
        label={`Next admin of ${name}`}
        hint="You're its only admin, so another member takes over."
        options={otherMembers.map(({ userId, displayName }) => ({
          value: userId,
          label: displayName,
        }))}
        requiredMessage="Choose who takes over this club."
      />
    ))}
  </Card>
);

export default NextAdminFields;
