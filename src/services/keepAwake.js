import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

// On Android both calls reject once the activity is destroyed, and then there is no screen to hold.
const ignoreMissingActivity = () => {};

const keepAwake = {
  acquireLock: (tag) => activateKeepAwakeAsync(tag).catch(ignoreMissingActivity),
  releaseLock: (tag) => deactivateKeepAwake(tag).catch(ignoreMissingActivity),
};

export default keepAwake;
