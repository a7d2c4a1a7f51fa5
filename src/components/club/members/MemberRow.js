import MemberAvatar from './MemberAvatar';
import ListRow from '../../ui/ListRow';

const MemberRow = ({ member, roster, ...rowProps }) => (
  <ListRow
    leading={<MemberAvatar member={member} />}
    title={member.userId === roster.userId ? `${member.displayName} (you)` : member.displayName}
    {...rowProps}
  />
);

export default MemberRow;
