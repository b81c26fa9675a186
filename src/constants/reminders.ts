export const LEAD_MINUTES_OPTIONS = [5, 10, 15, 30];
export const DEFAULT_LEAD_MINUTES = 10;
