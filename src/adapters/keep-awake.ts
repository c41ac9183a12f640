import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const TAG = 'outlap';

export function setScreenAwake(isAwake: boolean): Promise<void> {
  return isAwake ? activateKeepAwakeAsync(TAG) : deactivateKeepAwake(TAG);
}
