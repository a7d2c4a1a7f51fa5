import { useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { RADIUS } from '../../constants/layout';
import { getSelectedOption } from '../../domain/setupInputs';
import useThemedStyles from '../../hooks/useThemedStyles';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

/**
 * Chooses the sign or unit of the setup input at `name`, from inside its text input. A sign needs
 * this control because the decimal pad of iOS has no minus key.
 */
const InputOptionToggle = ({ name, label, options }) => {
  const styles = useThemedStyles(buildStyles);
  const { setValue } = useFormContext();
  const input = useWatch({ name });

  const selectOption = (option) => {
    setValue(`${name}.option`, option, { shouldDirty: true });
    if (input.value < 0) setValue(`${name}.value`, -input.value, { shouldDirty: true });
  };

  return (
    <View role="radiogroup" aria-label={label} style={styles.toggle}>
      <View style={styles.track} />
      {options.map((option) => {
        const isSelected = option.value === getSelectedOption(input);
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.name ?? option.label}
            aria-checked={isSelected}
            onPress={() => selectOption(option.value)}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text
                variant={option.name ? 'heading' : 'control'}
                color={isSelected ? 'onPrimary' : 'secondaryText'}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
};

const INSET = 4;
const SEGMENT_RADIUS = RADIUS.input - 3;

const buildStyles = ({ colors }) => ({
  // The negative margin takes over most of the text input's end padding.
  toggle: { flexDirection: 'row', marginLeft: -10, marginRight: INSET + 1 },
  track: {
    position: 'absolute',
    top: INSET,
    right: 0,
    bottom: INSET,
    left: 0,
    borderRadius: SEGMENT_RADIUS,
    backgroundColor: colors.muted,
  },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: INSET,
    borderRadius: SEGMENT_RADIUS,
  },
  selectedSegment: { backgroundColor: colors.primary },
});

export default InputOptionToggle;
