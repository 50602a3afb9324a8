import type { KeyObject } from "node:crypto";
import { isIP } from "node:net";
import * as v from "valibot";
import { loadPrivateKey } from "./privateKey";

export interface WeatherKitConfig {
  /** No trailing slash. */
  baseUrl: string;
  teamId: string;
  serviceId: string;
  keyId: string;
  privateKey: KeyObject;
  timeoutMs: number;
  /** Weather calls per UTC day and per process. */
  dailyCallLimit: number;
}

export interface ServerConfig {
  host: string;
  /** 0 selects a free port. */
  port: number;
  /** Origins that a browser may call from; "*" allows any. */
  corsOrigins: string[];
  /** Addresses or CIDR ranges whose `X-Forwarded-For` header identifies the client. */
  trustedProxies: string[];
  /** Requests per client address and per route. */
  rateLimitPerMinute: number;
  weatherKit: WeatherKitConfig;
}

/** The message names each invalid variable and never contains a value. */
export class ConfigError extends Error {}

// Leaves time for the attribution request inside the app's 10 s timeout.
const MAX_WEATHERKIT_TIMEOUT_MS = 7000;

function createIntegerSchema(min: number, max: number) {
  const message = `must be an integer from ${min} to ${max}`;
  return v.pipe(
    v.string(),
    v.digits(message),
    v.transform(Number),
    v.minValue(min, message),
    v.maxValue(max, message),
  );
}

function createListSchema(itemSchema: v.GenericSchema<string>) {
  return v.pipe(
    v.string(),
    v.transform((text) => text.split(/[\s,]+/).filter(Boolean)),
    v.array(itemSchema),
  );
}

function isHttpUrl(text: string): boolean {
  return /^https?:\/\/[^\s?#]+$/.test(text) && URL.canParse(text);
}

function isAddressOrRange(text: string): boolean {
  const [, address = "", prefixLength = "1"] = /^([^/]+)(?:\/([1-9]\d*))?$/.exec(text) ?? [];
  const ipVersion = isIP(address);
  return ipVersion !== 0 && Number(prefixLength) <= (ipVersion === 4 ? 32 : 128);
}

const originSchema = v.pipe(
  v.string(),
  v.check((text) => text === "*" || isHttpUrl(text), "must be * or a list of http(s) origins"),
  v.transform((text) => (text === "*" ? text : new URL(text).origin)),
);

const proxySchema = v.pipe(
  v.string(),
  v.check(isAddressOrRange, "must be a list of IP addresses or CIDR ranges"),
);

const baseUrlSchema = v.pipe(
  v.string(),
  v.check(isHttpUrl, "must be an http(s) URL"),
  v.transform((url) => url.replace(/\/+$/, "")),
);

const appleIdSchema = v.pipe(
  v.string(),
  v.regex(/^[A-Z0-9]{10}$/, "must be 10 uppercase letters or digits"),
);

const serviceIdSchema = v.pipe(
  v.string(),
  v.regex(/^[\w.-]+$/, "must be an identifier such as com.example.weather"),
);

const privateKeySchema = v.pipe(
  v.string(),
  v.rawTransform(({ dataset, addIssue, NEVER }) => {
    try {
      return loadPrivateKey(dataset.value);
    } catch {
      addIssue({ message: "must be the path or the contents of a readable .p8 file (EC P-256)" });
      return NEVER;
    }
  }),
);

const environmentSchema = v.object(
  {
    HOST: v.optional(v.string(), "0.0.0.0"),
    PORT: v.optional(createIntegerSchema(0, 65_535), "3000"),
    CORS_ORIGINS: v.optional(createListSchema(originSchema), "*"),
    TRUSTED_PROXIES: v.optional(createListSchema(proxySchema), ""),
    RATE_LIMIT_PER_MINUTE: v.optional(createIntegerSchema(1, 1e9), "120"),
    WEATHERKIT_BASE_URL: v.optional(baseUrlSchema, "https://weatherkit.apple.com"),
    WEATHERKIT_TEAM_ID: appleIdSchema,
    WEATHERKIT_SERVICE_ID: serviceIdSchema,
    WEATHERKIT_KEY_ID: appleIdSchema,
    WEATHERKIT_PRIVATE_KEY: privateKeySchema,
    WEATHERKIT_TIMEOUT_MS: v.optional(
      createIntegerSchema(1, MAX_WEATHERKIT_TIMEOUT_MS),
      String(MAX_WEATHERKIT_TIMEOUT_MS),
    ),
    WEATHERKIT_DAILY_CALL_LIMIT: v.optional(createIntegerSchema(1, 1e9), "16000"),
  },
  "is required",
);

/** Validates `environment` and applies defaults. A blank variable counts as unset. */
export function parseConfig(environment: Record<string, string | undefined>): ServerConfig {
  const entries = Object.entries(environment)
    // Docker's --env-file passes surrounding quotes through.
    .map(([name, value = ""]) => [name, value.trim().replace(/^(["'])(.*)\1$/s, "$2")])
    .filter(([, value]) => value !== "");
  const result = v.safeParse(environmentSchema, Object.fromEntries(entries), {
    abortPipeEarly: true,
  });
  if (!result.success) {
    const lines = result.issues.map(({ path, message }) => `  ${path?.[0].key} ${message}`);
    throw new ConfigError(["Invalid configuration:", ...new Set(lines)].join("\n"));
  }

  const settings = result.output;
  return {
    host: settings.HOST,
    port: settings.PORT,
    corsOrigins: settings.CORS_ORIGINS,
    trustedProxies: settings.TRUSTED_PROXIES,
    rateLimitPerMinute: settings.RATE_LIMIT_PER_MINUTE,
    weatherKit: {
      baseUrl: settings.WEATHERKIT_BASE_URL,
      teamId: settings.WEATHERKIT_TEAM_ID,
      serviceId: settings.WEATHERKIT_SERVICE_ID,
      keyId: settings.WEATHERKIT_KEY_ID,
      privateKey: settings.WEATHERKIT_PRIVATE_KEY,
      timeoutMs: settings.WEATHERKIT_TIMEOUT_MS,
      dailyCallLimit: settings.WEATHERKIT_DAILY_CALL_LIMIT,
    },
  };
}
