import { PRESSURE_UNITS } from '@/utils/units';

import { describeReadings } from './describe-readings';

it.each([
  [2.1, 30, 'danger', 'Check that reading'],
  [29, 30, 'danger', 'Check that reading'],
  [31.5, 30, 'warning', 'Small rise'],
  [32, 30, 'neutral', 'Up 2 psi'],
  [38, 30, 'neutral', 'Up 8 psi'],
  [38.5, 30, 'warning', 'Let nothing out'],
  [34, null, 'neutral', 'Nothing to compare'],
])('describes %d hot from %s cold as %s: %s', (hotPsi, coldPsi, severity, headline) => {
  expect(describeReadings({ hotPsi, coldPsi }, PRESSURE_UNITS.psi)).toMatchObject({
    severity,
    headline,
  });
});
