// Abbreviations in NOAA's station names that stay in capitals.
const ACRONYMS = new Set(
  (
    "US USCG USS NOAA NERR NAS NAB MARAD MSF LAWMA CBBT GPS PGA ESS ICW ICWW RR WC SA " +
    "NE NW SE SW AK MA NY"
  ).split(" "),
);

function capitalizeWord(word: string): string {
  return ACRONYMS.has(word) ? word : word.charAt(0) + word.slice(1).toLowerCase();
}

/** Example: "YAQUINA USCG STA, NEWPORT" becomes "Yaquina USCG Sta, Newport". */
export function normalizeStationName(name: string): string {
  return name
    .replace(/\s+/g, " ")
    .trim()
    .replace(/\b[A-Z]{2,}(?:'S)?\b/g, capitalizeWord);
}
