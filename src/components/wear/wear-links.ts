import type { Href } from 'expo-router';

import type { SessionTire } from '@/domain/wear/tire-wear';
import type { Zone } from '@/domain/wear/wear-photo';

export function getWearHref({ sessionId, tire }: SessionTire): Href {
  return { pathname: '/journal/wear', params: { sessionId, tire } };
}

/** With `zone`, the camera opens on that zone even if it has a photo. */
export function getCaptureHref({ sessionId, tire }: SessionTire, zone?: Zone): Href {
  return { pathname: '/wear-capture', params: { sessionId, tire, ...(zone && { zone }) } };
}
