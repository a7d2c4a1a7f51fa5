import { StyleSheet } from 'react-native';

import { formatUnreadCount } from '../../domain/club/chat';
import Badge from '../ui/Badge';

const UnreadBadge = ({ count, style }) => (
  <Badge label={formatUnreadCount(count)} style={[styles.badge, style]} />
);

const styles = StyleSheet.create({
  badge: { minWidth: 20, alignItems: 'center', paddingHorizontal: 5, paddingVertical: 3 },
});

export default UnreadBadge;
