import { StyleSheet, useWindowDimensions, View } from 'react-native';

import Button from './Button';
import IconCircle from './IconCircle';
import Text from './Text';
import { RADIUS, SPACING } from '../../constants/layout';
import ArtworkBackdrop from '../artwork/ArtworkBackdrop';

const SHORT_WINDOW_HEIGHT = 700;

const ArtworkCircle = ({ children }) => {
  const size = useWindowDimensions().height < SHORT_WINDOW_HEIGHT ? 140 : 220;

  return (
    <View style={[styles.artworkCircle, { width: size, height: size, padding: size / 16 }]}>
      <ArtworkBackdrop />
      {children}
    </View>
  );
};

/**
 * A centered message inside a scrolling container. A tab shows `artwork` (an element), and a
 * section shows an `icon`. `action` and `secondaryAction` are Button props.
 */
const EmptyView = ({ artwork, icon, title, message, action, secondaryAction }) => (
  <View style={styles.container}>
    {artwork ? <ArtworkCircle>{artwork}</ArtworkCircle> : <IconCircle icon={icon} size={72} />}
    <View style={styles.text}>
      <Text role="heading" variant="figure" align="center">
        {title}
      </Text>
      <Text color="secondaryText" align="center">
        {message}
      </Text>
    </View>
    {action && (
      <View style={styles.actions}>
        <Button {...action} />
        {secondaryAction && <Button variant="outline" {...secondaryAction} />}
      </View>
    )}
  </View>
);

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 20,
    paddingVertical: SPACING.lg,
  },
  artworkCircle: {
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    overflow: 'hidden',
  },
  text: { maxWidth: 320, gap: SPACING.sm },
  actions: { gap: SPACING.sm },
});

export default EmptyView;
