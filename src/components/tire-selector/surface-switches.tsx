import type { ReactNode } from 'react';

import { SplitRow } from '@/components/ui/split-row';
import { SwitchRow } from '@/components/ui/switch-row';
import type { RidingSelection } from '@/hooks/use-riding-conditions';

/** "Wet track", and "Sun" while there is no forecast to tell the estimate about the sun. */
export function SurfaceSwitches({
  selection,
}: Readonly<{ selection: RidingSelection }>): ReactNode {
  const { weather, forecastWeather, scope, updateInputs } = selection;
  const wetSwitch = (
    <SwitchRow
      label="Wet track"
      description={forecastWeather?.isWet && !weather.isWet ? 'Rain is in the forecast' : undefined}
      value={weather.isWet}
      onChange={(isWet) => updateInputs({ isWet, wetScope: scope })}
    />
  );
  if (forecastWeather) return wetSwitch;
  return (
    <SplitRow isPadded={false}>
      {wetSwitch}
      <SwitchRow
        label="Sun"
        value={weather.isClear}
        onChange={(isClear) => updateInputs({ isClear })}
      />
    </SplitRow>
  );
}
