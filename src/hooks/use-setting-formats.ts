import type { SettingFormats } from '@/domain/journal/session-changes';

import { useTireCatalog } from './use-tire-catalog';
import { useUnits } from './use-units';

export function useSettingFormats(): SettingFormats {
  return { pressureUnit: useUnits().pressure, compounds: useTireCatalog().compounds };
}
