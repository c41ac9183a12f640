import { useTireCatalog } from './use-tire-catalog';
import { useUnits } from './use-units';

import type { SettingFormats } from '@/domain/journal/session-changes';

export function useSettingFormats(): SettingFormats {
  return { pressureUnit: useUnits().pressure, compounds: useTireCatalog().compounds };
}
