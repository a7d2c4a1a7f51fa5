import { faVolumeHigh } from '@fortawesome/free-solid-svg-icons/faVolumeHigh';
import { faVolumeXmark } from '@fortawesome/free-solid-svg-icons/faVolumeXmark';

import { useServices } from '../../contexts/ServicesContext';
import useDeviceValue from '../../hooks/useDeviceValue';
import { MUTED_KEY } from '../../store/timer/timerThunks';
import IconButton from '../ui/IconButton';

const MuteButton = () => {
  const { speech } = useServices();
  const [isMuted, setIsMuted] = useDeviceValue(MUTED_KEY, false);

  const handlePress = () => {
    setIsMuted(!isMuted);
    speech.stopSpeaking();
  };

  return (
    <IconButton
      icon={isMuted ? faVolumeXmark : faVolumeHigh}
      label={isMuted ? 'Unmute lap calls' : 'Mute lap calls'}
      onPress={handlePress}
    />
  );
};

export default MuteButton;
