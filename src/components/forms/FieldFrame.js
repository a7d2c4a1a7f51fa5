import { StyleSheet, View } from 'react-native';

import Text from '../ui/Text';

/** Puts the label above a control, and the error or else the hint below it. */
const FieldFrame = ({ label, hint, errorMessage, style, children }) => (
  <View style={[styles.field, style]}>
    {Boolean(label) && <Text variant="control">{label}</Text>}
    {children}
    {Boolean(errorMessage) && (
      <Text role="alert" variant="captionStrong" color="danger">
        {errorMessage}
      </Text>
    )}
    {Boolean(hint) && !errorMessage && (
      <Text variant="caption" color="secondaryText">
        {hint}
      </Text>
    )}
  </View>
);

const styles = StyleSheet.create({
  field: { gap: 6 },
});

export default FieldFrame;
