import { faMinus } from '@fortawesome/free-solid-svg-icons/faMinus';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import RECORD_FIELDS from '../../constants/recordFields.json';
import { useServices } from '../../contexts/ServicesContext';
import { formatNumber } from '../../utils/numbers';
import IconButton from '../ui/IconButton';
import ListRow from '../ui/ListRow';
import Text from '../ui/Text';

const { minimum, maximum } = RECORD_FIELDS.gearItems.quantity;
const BUTTON_COLORS = { color: 'text', backgroundColor: 'muted' };

const QuantityRow = ({ quantity, onChange }) => {
  const { haptics } = useServices();

  const changeQuantity = (step) => {
    haptics.playSelection();
    onChange(quantity + step);
  };

  const stepper = (
    <View style={styles.stepper}>
      <IconButton
        icon={faMinus}
        label="Decrease quantity"
        disabled={quantity <= minimum}
        onPress={() => changeQuantity(-1)}
        {...BUTTON_COLORS}
      />
      <Text variant="figure" align="center" aria-live="polite" style={styles.quantity}>
        {formatNumber(quantity)}
      </Text>
      <IconButton
        icon={faPlus}
        label="Increase quantity"
        disabled={quantity >= maximum}
        onPress={() => changeQuantity(1)}
        {...BUTTON_COLORS}
      />
    </View>
  );

  return <ListRow title="Quantity" trailing={stepper} />;
};

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, margin: -SPACING.xs },
  quantity: { minWidth: SPACING.xl },
});

export default QuantityRow;
