export type Units = 'km' | 'mi';

export const METERS_PER_UNIT: Record<Units, number> = { km: 1000, mi: 1609.344 };
export const METERS_PER_FOOT = 0.3048;
