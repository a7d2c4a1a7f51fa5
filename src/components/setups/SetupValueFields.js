import { StyleSheet, View } from 'react-native';

import FinalDrivePreview from './FinalDrivePreview';
import SetupSections from './SetupSections';
import SetupValueField from './SetupValueField';
import { SPACING } from '../../constants/layout';
import { SETUP_FIELDS } from '../../constants/setupFields';

const FieldGrid = ({ children }) => <View style={styles.grid}>{children}</View>;

const SetupValueFields = ({ units, earlierSetups }) => (
  <SetupSections
    fields={SETUP_FIELDS}
    Container={FieldGrid}
    renderField={(field) => (
      <View key={field.key} style={field.isNarrow ? styles.narrowCell : styles.wideCell}>
        {field.isComputed ? (
          <FinalDrivePreview label={field.label} />
        ) : (
          <SetupValueField field={field} units={units} earlierSetups={earlierSetups} />
        )}
      </View>
    )}
  />
);

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  // Two cells share a row on a phone of 360 points or more.
  narrowCell: { flexGrow: 1, flexBasis: 156 },
  wideCell: { width: '100%' },
});

export default SetupValueFields;
