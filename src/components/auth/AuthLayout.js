import { LinearGradient } from 'expo-linear-gradient';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import ArtworkBackdrop from '../artwork/ArtworkBackdrop';
import BuggyArtwork from '../artwork/BuggyArtwork';
import Text from '../ui/Text';

// Below this window height the artwork shrinks, so that the form fits without scrolling.
const COMPACT_HEIGHT = 740;

/** The frame of the screens before sign-in. `footer` stays at the bottom when there is room. */
const AuthLayout = ({ title, subtitle, footer, children }) => {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isCompact = useWindowDimensions().height < COMPACT_HEIGHT;
  const padding = {
    paddingTop: insets.top + (isCompact ? SPACING.sm : 48),
    paddingBottom: insets.bottom + SPACING.sm,
  };

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <ArtworkBackdrop hasStripes />
      <LinearGradient
        colors={[colors.scrimClear, colors.scrimStrong]}
        locations={[0.1, 1]}
        style={StyleSheet.absoluteFill}
      />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, padding]}
      >
        <BuggyArtwork style={isCompact ? styles.compactArtwork : styles.artwork} />
        <View style={styles.titles}>
          <Text
            role="heading"
            variant="figureLarge"
            color="onBrand"
            align="center"
            maxFontSizeMultiplier={1}
            style={styles.title}
          >
            {title}
          </Text>
          <Text color="onBrand" align="center">
            {subtitle}
          </Text>
        </View>
        {children}
        <View style={styles.footer}>{footer}</View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.xl },
  artwork: { width: '74%' },
  compactArtwork: { width: '54%' },
  titles: { marginBottom: SPACING.lg },
  title: { letterSpacing: 2, textTransform: 'uppercase' },
  footer: { flexGrow: 1, justifyContent: 'flex-end' },
});

export default AuthLayout;
