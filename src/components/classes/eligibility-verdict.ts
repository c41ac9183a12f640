import type { Tone } from '@/constants/theme';
import type { EligibilityStatus } from '@/domain/classes/check-eligibility';
import type { RaceClass } from '@/domain/classes/race-class';
import { isRuleConfirmed } from '@/domain/classes/rulebook-basis';

interface Verdict {
  tone: Tone;
  label: string;
}

const CONFIRMED_VERDICTS: Record<EligibilityStatus, Verdict> = {
  eligible: { tone: 'success', label: 'Eligible' },
  ineligible: { tone: 'danger', label: 'Not eligible' },
  unconfirmed: { tone: 'warning', label: 'Ask the club' },
};

const LIKELY_VERDICTS: Record<EligibilityStatus, Verdict> = {
  ...CONFIRMED_VERDICTS,
  eligible: { tone: 'tooCold', label: 'Likely eligible' },
  ineligible: { tone: 'neutral', label: 'Likely not' },
};

/** Returns the chip or band for `status`, which is only "likely" without a current rulebook. */
export function getEligibilityVerdict(status: EligibilityStatus, raceClass: RaceClass): Verdict {
  return (isRuleConfirmed(raceClass) ? CONFIRMED_VERDICTS : LIKELY_VERDICTS)[status];
}
