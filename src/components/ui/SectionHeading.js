import { StyleSheet } from 'react-native';

import Text from './Text';
import { SPACING } from '../../constants/layout';

const SectionHeading = ({ title, style }) => (
  <Text role="heading" variant="label" color="secondaryText" style={[styles.heading, style]}>
    {title}
  </Text>
);

const styles = StyleSheet.create({
  heading: { marginTop: SPACING.xs },
});

export default SectionHeading;
