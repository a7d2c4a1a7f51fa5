import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { View } from 'react-native';

import Sheet from './Sheet';
import { CURRENCY_NAMES } from '../../constants/currencies';
import { SPACING } from '../../constants/layout';
import { FONT_FAMILIES } from '../../constants/typography';
import { useServices } from '../../contexts/ServicesContext';
import { useTheme } from '../../contexts/ThemeContext';
import useThemedStyles from '../../hooks/useThemedStyles';
import { joinDetails } from '../../utils/text';
import Button from '../ui/Button';
import { buildInputFrameStyle } from '../ui/TextInput';

export const getCurrencyLabel = (code) => joinDetails(CURRENCY_NAMES[code], code);

/** Chooses a currency code with the platform's picker: a wheel on iOS, a list on Android. */
const CurrencySheet = ({ subtitle, value, onChange, onClose }) => {
  const { system } = useServices();
  const { colors } = useTheme();
  const styles = useThemedStyles(buildStyles);
  const [draftValue, setDraftValue] = useState(value);
  const codes = new Set([...Object.keys(CURRENCY_NAMES), system.getCurrencyCode(), value]);

  const handleDone = () => {
    onChange(draftValue);
    onClose();
  };

  return (
    <Sheet title="Currency" subtitle={subtitle} onClose={onClose}>
      <View style={styles.frame}>
        <Picker
          accessibilityLabel="Currency"
          selectedValue={draftValue}
          dropdownIconColor={colors.secondaryText}
          style={styles.picker}
          itemStyle={styles.item}
          onValueChange={(code) => setDraftValue(code)}
        >
          {[...codes].map((code) => (
            <Picker.Item key={code} value={code} label={getCurrencyLabel(code)} />
          ))}
        </Picker>
      </View>
      <Button label="Done" onPress={handleDone} />
    </Sheet>
  );
};

const buildStyles = ({ colors }) => ({
  frame: { ...buildInputFrameStyle(colors), paddingHorizontal: SPACING.sm },
  picker: {
    flex: 1,
    minHeight: 52,
    borderWidth: 0,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 16,
    color: colors.text,
    backgroundColor: colors.surface,
  },
  item: { fontFamily: FONT_FAMILIES.regular, fontSize: 18, color: colors.text },
});

export default CurrencySheet;
