import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import Overlay from './Overlay';
import { RADIUS, SPACING } from '../../constants/layout';
import { FLOATING_SHADOW } from '../../constants/theme';
import useAsyncAction from '../../hooks/useAsyncAction';
import Card from '../cards/Card';
import Button from '../ui/Button';
import Notice from '../ui/Notice';
import Text from '../ui/Text';

/** Asks before an action. It closes when `onConfirm` resolves, and shows the error if it rejects. */
const ConfirmDialog = ({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = true,
  onConfirm,
  onClose,
}) => {
  const [isVisible, setIsVisible] = useState(true);
  const { runAction, isRunning, errorMessage } = useAsyncAction(onConfirm);
  const dismissDialog = () => setIsVisible(false);

  const handleConfirm = async () => {
    if (isVisible && (await runAction())) dismissDialog();
  };

  return (
    <Overlay
      label={title}
      animation="fade"
      isVisible={isVisible}
      style={styles.overlay}
      onDismiss={dismissDialog}
      onHidden={onClose}
    >
      <Card style={styles.dialog}>
        <Text role="heading" variant="figure" numberOfLines={3}>
          {title}
        </Text>
        <Text color="secondaryText">{message}</Text>
        {errorMessage && <Notice tone="danger">{errorMessage}</Notice>}
        <View style={styles.buttons}>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isLoading={isRunning}
            onPress={handleConfirm}
          />
          <Button label={cancelLabel} variant="outline" onPress={dismissDialog} />
        </View>
      </Card>
    </Overlay>
  );
};

const styles = StyleSheet.create({
  overlay: { justifyContent: 'center' },
  dialog: {
    margin: SPACING.xl,
    padding: 20,
    borderRadius: RADIUS.photoCard,
    boxShadow: FLOATING_SHADOW,
  },
  buttons: { gap: SPACING.sm, marginTop: SPACING.sm },
});

export default ConfirmDialog;
