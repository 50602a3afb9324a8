// One web export serves every worker: it is built with these fixed origins, and each worker's
// Chromium resolves them to that worker's ports. `*.localhost` is also a secure context.
export const APP_ORIGIN = "http://app.localhost";
export const SERVER_ORIGIN = "http://server.localhost";
export const NOAA_ORIGIN = "http://noaa.localhost";
