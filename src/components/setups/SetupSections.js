import { groups } from 'd3-array';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import RowGroup from '../cards/RowGroup';
import SectionHeading from '../ui/SectionHeading';

/** Groups `fields` (from SETUP_FIELDS) under their section headings, in one `Container` each. */
const SetupSections = ({ fields, renderField, Container = RowGroup }) =>
  groups(fields, (field) => field.section).map(([section, sectionFields]) => (
    <View key={section} style={styles.section}>
      <SectionHeading title={section} />
      <Container>{sectionFields.map(renderField)}</Container>
    </View>
  ));

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
});

export default SetupSections;
