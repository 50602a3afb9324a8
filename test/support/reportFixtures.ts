import { addDays, getLocalDate, HOUR_MS } from "@/utils/time";

const READING = {
  conditionCode: "Clear",
  windKph: 14,
  windDirDeg: 315,
  humidityPct: 78,
  precipChancePct: 10,
};

/** The snapshot is 22 °C, hour `index` is `index` °C, and day `index` has a high of 30 + `index`. */
export function buildWeatherReport(fetchTime, timezone) {
  const firstHour = Math.floor(fetchTime / HOUR_MS) * HOUR_MS;
  return {
    current: { ...READING, tempC: 22, fetchedAt: new Date(fetchTime).toISOString(), timezone },
    hourly: Array.from({ length: 48 }, (_, index) => ({
      ...READING,
      tempC: index,
      time: new Date(firstHour + index * HOUR_MS).toISOString(),
    })),
    daily: Array.from({ length: 7 }, (_, index) => ({
      date: addDays(getLocalDate(fetchTime, timezone), index),
      highC: 30 + index,
      lowC: 5,
      conditionCode: "Rain",
      precipChancePct: 90,
      sunrise: null,
      sunset: null,
      moonPhase: 0.5,
    })),
    attribution: { serviceName: "Fixture", legalUrl: "https://example.com/legal", logoUrl: null },
  };
}

/** Eight days without a curve: a 0 m low at `startTime`, then a 2 m high or a low every 6 h. */
export function buildTideReport(startTime) {
  const extremes = Array.from({ length: 33 }, (_, index) => ({
    time: startTime + index * 6 * HOUR_MS,
    heightM: index % 2 === 0 ? 0 : 2,
    type: index % 2 === 0 ? "L" : "H",
  }));
  return { extremes, curve: null };
}
