import { faSliders } from '@fortawesome/free-solid-svg-icons/faSliders';
import { StyleSheet, View } from 'react-native';

import SetupSections from './SetupSections';
import { CARD_PADDING, SPACING } from '../../constants/layout';
import { describeSetupValues } from '../../domain/setups';
import useUnits from '../../hooks/useUnits';
import EmptyView from '../ui/EmptyView';
import Text from '../ui/Text';

const renderField = ({ key, label, shortLabel, text, isComputed }) => (
  <View key={key} accessible role="group" aria-label={`${label}: ${text}`} style={styles.row}>
    <Text color="secondaryText">{shortLabel}</Text>
    <Text variant={isComputed ? 'figureSmall' : 'bodyStrong'} align="right" style={styles.value}>
      {text}
    </Text>
  </View>
);

const SetupValues = ({ values, onEdit }) => {
  const fields = describeSetupValues(values, useUnits());

  if (fields.length === 0) {
    return (
      <EmptyView
        icon={faSliders}
        title="No values yet"
        message="Note ride height, camber, oils and gearing, so you can come back to this setup."
        action={{ label: 'Add values', variant: 'outline', onPress: onEdit }}
      />
    );
  }

  return <SetupSections fields={fields} renderField={renderField} />;
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 10,
  },
  value: { flex: 1 },
});

export default SetupValues;
