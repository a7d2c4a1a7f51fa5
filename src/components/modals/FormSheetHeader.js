import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_GUTTER } from '../../constants/layout';
import useThemedStyles from '../../hooks/useThemedStyles';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

const FormSheetHeader = ({ title, subtitle, saveLabel, isSaving, onCancel, onSave }) => {
  const styles = useThemedStyles(buildStyles);
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <Touchable style={styles.button} onPress={onCancel}>
        <Text color="onBrand">Cancel</Text>
      </Touchable>
      <View style={styles.titles}>
        <Text role="heading" variant="heading" color="onBrand" align="center" numberOfLines={1}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="onBrandSecondary" align="center" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      <Touchable disabled={isSaving} style={styles.button} onPress={onSave}>
        <Text variant="bodyStrong" color="highlight" align="right">
          {saveLabel}
        </Text>
      </Touchable>
    </View>
  );
};

const buildStyles = ({ colors }) => ({
  header: { flexDirection: 'row', alignItems: 'center', backgroundColor: colors.brand },
  button: { minWidth: 80, minHeight: 58, paddingHorizontal: SCREEN_GUTTER },
  titles: { flex: 1 },
});

export default FormSheetHeader;
