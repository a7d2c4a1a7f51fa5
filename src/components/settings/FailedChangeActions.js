import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { SPACING } from '../../constants/layout';
import { discardChanges, retryChanges } from '../../store/records/failedChangeThunks';
import { formatCount } from '../../utils/text';
import ConfirmDialog from '../modals/ConfirmDialog';
import Button from '../ui/Button';

const FailedChangeActions = ({ changes, retryLabel, discardLabel }) => {
  const dispatch = useDispatch();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const listChangeIds = () => changes.map(({ id }) => id);

  return (
    <View style={styles.actions}>
      <Button label={retryLabel} isPill onPress={() => dispatch(retryChanges(listChangeIds()))} />
      <Button
        label={discardLabel}
        variant="outline"
        isPill
        onPress={() => setIsConfirmingDiscard(true)}
      />
      {isConfirmingDiscard && (
        <ConfirmDialog
          title={`Discard ${formatCount(changes.length, 'change')}?`}
          message="What you discard is only on this phone, and can't be brought back."
          confirmLabel="Discard"
          onConfirm={() => dispatch(discardChanges(listChangeIds()))}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});

export default FailedChangeActions;
