import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { CARD_PADDING } from '../../constants/layout';
import { computeFinalDriveRatio, formatRatio } from '../../domain/setups';
import useThemedStyles from '../../hooks/useThemedStyles';
import { mapValues } from '../../utils/objects';
import FieldFrame from '../forms/FieldFrame';
import Text from '../ui/Text';
import { buildInputFrameStyle } from '../ui/TextInput';

/** Shows the final drive ratio of the gearing that is being typed. */
const FinalDrivePreview = ({ label }) => {
  const styles = useThemedStyles(buildStyles);
  const inputs = useWatch({ name: 'inputs' });
  const ratio = computeFinalDriveRatio(mapValues(inputs, (input) => input.value));

  return (
    <FieldFrame label={label}>
      <View style={styles.frame}>
        {ratio === null ? (
          <Text variant="caption" color="secondaryText">
            Needs all three
          </Text>
        ) : (
          <Text variant="figureSmall">{formatRatio(ratio)}</Text>
        )}
      </View>
    </FieldFrame>
  );
};

const buildStyles = ({ colors }) => ({
  frame: {
    ...buildInputFrameStyle(colors),
    paddingHorizontal: CARD_PADDING,
    backgroundColor: colors.muted,
  },
});

export default FinalDrivePreview;
