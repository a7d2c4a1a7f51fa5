import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';

import { SCREEN_GUTTER, SPACING } from '../../constants/layout';
import useBottomInset from '../../hooks/useBottomInset';
import Header from '../layout/Header';
import Screen from '../layout/Screen';

/** A scrolling screen that avoids the keyboard. It has no pull to refresh, so it needs no sign-in. */
const SettingsPage = ({ title, hasSyncBanner, children }) => {
  const paddingBottom = useBottomInset() + SCREEN_GUTTER;

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <Screen header={<Header title={title} />} hasSyncBanner={hasSyncBanner}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom }]}
        >
          {children}
        </ScrollView>
      </Screen>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { gap: SPACING.md, padding: SCREEN_GUTTER },
});

export default SettingsPage;
