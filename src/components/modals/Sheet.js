import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Overlay from './Overlay';
import { RADIUS, SCREEN_GUTTER, SPACING } from '../../constants/layout';
import useThemedStyles from '../../hooks/useThemedStyles';
import IconButton from '../ui/IconButton';
import Text from '../ui/Text';

/** A bottom sheet. It is open while mounted; the parent unmounts it in `onClose`. */
const Sheet = ({ title, subtitle, onClose, children }) => {
  const styles = useThemedStyles(buildStyles);
  const insets = useSafeAreaInsets();
  const [isVisible, setIsVisible] = useState(true);
  const dismissSheet = () => setIsVisible(false);

  return (
    <Overlay
      label={title}
      isVisible={isVisible}
      style={styles.overlay}
      onDismiss={dismissSheet}
      onHidden={onClose}
    >
      <View style={[styles.sheet, { marginTop: insets.top + SPACING.xl }]}>
        <View style={styles.header}>
          <View style={styles.titles}>
            <Text role="heading" variant="heading" numberOfLines={2}>
              {title}
            </Text>
            {Boolean(subtitle) && (
              <Text variant="caption" color="secondaryText">
                {subtitle}
              </Text>
            )}
          </View>
          <IconButton icon={faXmark} label="Close" color="secondaryText" onPress={dismissSheet} />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
        >
          {children}
        </ScrollView>
      </View>
    </Overlay>
  );
};

const buildStyles = ({ colors }) => ({
  overlay: { justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.photoCard,
    borderTopRightRadius: RADIUS.photoCard,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  header: { flexDirection: 'row', alignItems: 'center', padding: SPACING.sm },
  titles: { flex: 1, padding: SPACING.sm },
  content: { gap: SPACING.md, paddingHorizontal: SCREEN_GUTTER },
});

export default Sheet;
