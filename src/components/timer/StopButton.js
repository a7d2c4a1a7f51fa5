import { faStop } from '@fortawesome/free-solid-svg-icons/faStop';

import useTemporaryFlag from './useTemporaryFlag';
import { RADIUS, SPACING } from '../../constants/layout';
import { useServices } from '../../contexts/ServicesContext';
import useThemedStyles from '../../hooks/useThemedStyles';
import Icon from '../ui/Icon';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

const CONFIRMATION_TIMEOUT_MS = 4000;

/** Asks for a second tap. A dialog would cover the lap button after a stray touch. */
const StopButton = ({ disabled, onStop }) => {
  const { haptics } = useServices();
  const styles = useThemedStyles(buildStyles);
  const [isConfirming, setIsConfirming] = useTemporaryFlag(CONFIRMATION_TIMEOUT_MS);

  const requestConfirmation = () => {
    setIsConfirming(true);
    haptics.playSelection();
  };

  return (
    <Touchable
      aria-label={isConfirming ? 'Tap again to stop' : 'Stop'}
      aria-live="polite"
      disabled={disabled}
      style={[styles.button, isConfirming && styles.confirming]}
      onPress={isConfirming ? onStop : requestConfirmation}
    >
      {!isConfirming && <Icon icon={faStop} size={14} color="onBrandDanger" />}
      <Text variant="bodyStrong" color={isConfirming ? 'onHighlight' : 'onBrandDanger'}>
        {isConfirming ? 'Tap again' : 'Stop'}
      </Text>
    </Touchable>
  );
};

const buildStyles = ({ colors }) => ({
  button: {
    minWidth: 88,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginRight: SPACING.md,
    paddingHorizontal: SPACING.sm,
    borderWidth: 1,
    borderColor: colors.onBrandDanger,
    borderRadius: RADIUS.button,
  },
  confirming: { backgroundColor: colors.onBrandDanger },
});

export default StopButton;
