import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/layout';
import ArtworkBackdrop from '../artwork/ArtworkBackdrop';
import FlagArtwork from '../artwork/FlagArtwork';
import Card from '../cards/Card';

/** A card that shows `children` beside the flag artwork, above an optional `footer`. */
const FlagCard = ({ artworkWidth, footer, onPress, children }) => (
  <Card style={styles.card} onPress={onPress}>
    <View style={styles.banner}>
      <ArtworkBackdrop hasStripes />
      <View style={styles.content}>{children}</View>
      <FlagArtwork style={[styles.artwork, { width: artworkWidth }]} />
    </View>
    {footer && <View style={styles.footer}>{footer}</View>}
  </Card>
);

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, borderRadius: RADIUS.photoCard, overflow: 'hidden' },
  banner: { flexDirection: 'row', alignItems: 'center', padding: SPACING.lg },
  content: { flex: 1, alignItems: 'flex-start', gap: SPACING.xs },
  artwork: { marginRight: -SPACING.sm },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});

export default FlagCard;
