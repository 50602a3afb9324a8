export const TEMP_UNITS = ["C", "F"] as const;
export const SPEED_UNITS = ["km/h", "mph"] as const;
export const HEIGHT_UNITS = ["m", "ft"] as const;

export type TempUnit = (typeof TEMP_UNITS)[number];
export type SpeedUnit = (typeof SPEED_UNITS)[number];
export type HeightUnit = (typeof HEIGHT_UNITS)[number];

export interface Units {
  tempUnit: TempUnit;
  speedUnit: SpeedUnit;
  heightUnit: HeightUnit;
}

export const UNIT_SYSTEMS = ["metric", "imperial"] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

export const UNITS_BY_SYSTEM: Record<UnitSystem, Units> = {
  metric: { tempUnit: "C", speedUnit: "km/h", heightUnit: "m" },
  imperial: { tempUnit: "F", speedUnit: "mph", heightUnit: "ft" },
};

export const KM_PER_MILE = 1.609344;
const METERS_PER_FOOT = 0.3048;

export function convertTemperature(tempC: number, unit: TempUnit): number {
  return unit === "F" ? (tempC * 9) / 5 + 32 : tempC;
}

export function convertSpeed(speedKph: number, unit: SpeedUnit): number {
  return unit === "mph" ? speedKph / KM_PER_MILE : speedKph;
}

export function convertHeight(heightM: number, unit: HeightUnit): number {
  return unit === "ft" ? heightM / METERS_PER_FOOT : heightM;
}
