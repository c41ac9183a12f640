export const MS_PER_SECOND = 1000;
export const MS_PER_MINUTE = 60_000;
export const MS_PER_HOUR = 3_600_000;
export const MINUTES_PER_HOUR = 60;
export const HOURS_PER_HALF_DAY = 12;
export const HOURS_PER_DAY = 24;
