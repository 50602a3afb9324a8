export const DISCLAIMER_TEXT =
  "Weather, tide and sky data is for information only and may be wrong. Never use it for navigation or emergencies, or in place of official alerts.";
