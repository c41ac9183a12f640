import { PRESSURE_UNITS } from '@/utils/units';
import { buildVendorTarget } from '@test/build-tires';

import { NO_TIRE } from './tire-selection';
import {
  applyVendorTargetForm,
  createVendorTargetFormSchema,
  getVendorTargetForm,
} from './vendor-target-form';

const BLANK = { hotPsi: null, coldPsi: null };
const TIRES = { front: NO_TIRE, rear: { compoundId: 'test-tire', name: '' } };
const OTHER_TARGET = buildVendorTarget({ tireId: 'other-tire' });

it.each([
  [BLANK, undefined],
  [{ hotPsi: 26, coldPsi: null }, undefined],
  [
    { hotPsi: null, coldPsi: 23 },
    'Ask for the hot target too. A cold one alone goes in your session.',
  ],
  [{ hotPsi: 26, coldPsi: 26 }, 'Cold should be lower than hot.'],
  [{ hotPsi: 2.1, coldPsi: null }, 'Enter a number from 10 to 60 psi.'],
])('answers %j with the error %s', (rear, expectedMessage) => {
  const result = createVendorTargetFormSchema(PRESSURE_UNITS.psi).safeParse({ front: BLANK, rear });

  expect(result.error?.issues[0].message).toBe(expectedMessage);
});

it('starts from the saved target of each tire', () => {
  expect(getVendorTargetForm([OTHER_TARGET, buildVendorTarget({ hotPsi: 27 })], TIRES)).toEqual({
    front: BLANK,
    rear: { hotPsi: 27, coldPsi: 25 },
  });
});

it('replaces a tire’s target and keeps the others', () => {
  const form = { front: BLANK, rear: { hotPsi: 24, coldPsi: null } };

  expect(applyVendorTargetForm([buildVendorTarget(), OTHER_TARGET], TIRES, form)).toEqual([
    OTHER_TARGET,
    buildVendorTarget({ hotPsi: 24, coldPsi: null }),
  ]);
});

it('removes a target whose fields are blank', () => {
  expect(
    applyVendorTargetForm([buildVendorTarget()], TIRES, { front: BLANK, rear: BLANK }),
  ).toEqual([]);
});

it('drops the oldest target past the limit of 40', () => {
  const targets = Array.from({ length: 40 }, (_, index) =>
    buildVendorTarget({ tireId: `${index}` }),
  );
  const form = { front: BLANK, rear: { hotPsi: 24, coldPsi: null } };

  const newTargets = applyVendorTargetForm(targets, TIRES, form);

  expect([newTargets.length, newTargets[0].tireId]).toEqual([40, '1']);
});
