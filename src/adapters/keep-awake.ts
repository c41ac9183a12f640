import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const TAG = 'outlap';

export function setScreenAwake(isAwake: boolean): Promise<void> {
  const applySetting = isAwake ? activateKeepAwakeAsync : deactivateKeepAwake;
  return applySetting(TAG);
}
