import { useStore } from 'zustand';

import {
  DISTANCE_UNITS,
  PRESSURE_UNITS,
  SPEED_UNITS,
  TEMPERATURE_UNITS,
  type Units,
} from '@/utils/units';

import { useStores } from './use-stores';

export function useUnits(): Units {
  const { temperatureUnit, pressureUnit, distanceUnit } = useStore(useStores().preferences.state);
  return {
    temperature: TEMPERATURE_UNITS[temperatureUnit],
    pressure: PRESSURE_UNITS[pressureUnit],
    distance: DISTANCE_UNITS[distanceUnit],
    speed: SPEED_UNITS[distanceUnit],
  };
}
