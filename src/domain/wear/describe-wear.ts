import { formatList } from '@/utils/format-list';

import { getZoneCondition, type TireWear, type WearStatus, type ZoneWear } from './tire-wear';
import type { WearFinding, WearPattern } from './wear-analysis';
import { PATTERN_GUIDES } from './wear-guide';
import { mapZones, type Zone, ZONES } from './wear-photo';

type WearSeverity = 'success' | 'warning' | 'danger' | 'neutral';

interface ZoneDescription {
  /** The words that lead up to `title`. */
  qualifier: string;
  title: string;
  severity: WearSeverity;
  action: 'capture' | 'retake' | 'correct' | 'identify' | null;
}

const PROBLEM_TITLES: Record<NonNullable<WearFinding['problem']>, string> = {
  too_small: 'Too small',
  dark: 'Too dark',
  glare: 'Glare',
  blurred: 'Blurred',
  not_tire: 'No tread',
};

const STATUS_SUMMARIES: Record<Exclude<WearStatus, 'incomplete' | 'done'>, string> = {
  unanalyzed: 'Ready to analyze',
  uploadFailed: 'Upload failed',
  pending: 'Analysis pending',
  failed: 'Analysis failed',
};

function getSeverity(pattern: WearPattern): WearSeverity {
  if (pattern === 'even_wear') return 'success';
  return ['cold_tear', 'hot_tear', 'blistering'].includes(pattern) ? 'danger' : 'warning';
}

export function describeZone(zone: ZoneWear): ZoneDescription {
  const condition = getZoneCondition(zone);
  if (condition) {
    return {
      qualifier: zone.correction ? 'You chose' : 'Looks like',
      title: PATTERN_GUIDES[condition].name,
      severity: getSeverity(condition),
      action: 'correct',
    };
  }
  const unread = { qualifier: 'Photo', severity: 'neutral' } as const;
  if (zone.photoId === null) return { ...unread, title: 'Not taken', action: 'capture' };
  if (zone.uploadFailure) return { ...unread, title: 'Not sent', action: 'retake' };
  if (!zone.photoFinding) return { ...unread, title: 'Saved', action: null };
  const { problem } = zone.photoFinding;
  return problem
    ? { ...unread, qualifier: 'Unreadable', title: PROBLEM_TITLES[problem], action: 'retake' }
    : { ...unread, qualifier: 'Unclear', title: 'Can’t tell', action: 'identify' };
}

export function getZoneSeverities({ zones }: TireWear): Record<Zone, WearSeverity> {
  return mapZones((zone) => describeZone(zones[zone]).severity);
}

export function countPhotos({ zones }: TireWear): number {
  return ZONES.filter((zone) => zones[zone].photoId !== null).length;
}

/** Returns one line for the tire, such as "Looks like graining". */
export function summarizeWear(wear: TireWear): string {
  if (wear.isBlistered && wear.status !== 'done') return 'Looks like blistering';
  if (wear.status === 'incomplete') return `${countPhotos(wear)} of ${ZONES.length} photos`;
  if (wear.status !== 'done') return STATUS_SUMMARIES[wear.status];
  const conditions = ZONES.map((zone) => getZoneCondition(wear.zones[zone]));
  const patterns = [...new Set(conditions)].flatMap((condition) =>
    condition === null || condition === 'even_wear' ? [] : PATTERN_GUIDES[condition].name,
  );
  if (patterns.length > 0) return `Looks like ${formatList(patterns).toLowerCase()}`;
  return conditions.includes(null) ? 'Can’t tell from every photo' : 'Looks like even wear';
}
