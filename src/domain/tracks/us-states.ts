/** The states of the preset tracks and the racing organizations. */
export const STATE_CODES = ['WA', 'OR', 'CA', 'UT', 'NM', 'AZ', 'CO'] as const;

export type StateCode = (typeof STATE_CODES)[number];

export const STATE_NAMES: Record<StateCode, string> = {
  WA: 'Washington',
  OR: 'Oregon',
  CA: 'California',
  UT: 'Utah',
  NM: 'New Mexico',
  AZ: 'Arizona',
  CO: 'Colorado',
};
