import { createHapticsStandIn } from './haptics';
import { createKeepAwakeStandIn } from './keepAwake';
import { createNotificationsStandIn } from './notifications';
import { createPushStandIn } from './pushService';
import { createScannerStandIn } from './scanner';
import { createSpeechStandIn } from './speech';

/** The stand-ins that the browser preview and the Jest tests share. */
export const createDeviceStandIns = () => ({
  haptics: createHapticsStandIn(),
  keepAwake: createKeepAwakeStandIn(),
  notifications: createNotificationsStandIn(),
  push: createPushStandIn(),
  scanner: createScannerStandIn(),
  speech: createSpeechStandIn(),
});
