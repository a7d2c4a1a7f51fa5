import { StyleSheet } from 'react-native';

import ParsedField from '../forms/ParsedField';

/** A ParsedField for the screens before sign-in, which show the label inside the input. */
const AuthField = ({ label, ...fieldProps }) => (
  <ParsedField aria-label={label} placeholder={label} style={styles.input} {...fieldProps} />
);

const styles = StyleSheet.create({
  input: { minHeight: 52 },
});

export default AuthField;
