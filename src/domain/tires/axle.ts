export const AXLES = ['front', 'rear'] as const;

export type Axle = (typeof AXLES)[number];

export const AXLE_LABELS: Record<Axle, string> = { front: 'Front', rear: 'Rear' };

export function getOtherAxle(axle: Axle): Axle {
  return axle === 'front' ? 'rear' : 'front';
}
