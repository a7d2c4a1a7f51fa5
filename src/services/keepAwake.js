import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const keepAwake = {
  acquireLock: (tag) => activateKeepAwakeAsync(tag),
  releaseLock: (tag) => deactivateKeepAwake(tag),
};

export default keepAwake;
