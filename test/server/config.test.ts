import { generateKeyPairSync } from "node:crypto";
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { parseEnv } from "node:util";
import { describe, expect, it, onTestFinished } from "vitest";
import { ConfigError, parseConfig } from "@/server/config";

function generatePem(namedCurve: string) {
  const { privateKey } = generateKeyPairSync("ec", { namedCurve });
  return privateKey.export({ type: "pkcs8", format: "pem" }).toString();
}

const PEM = generatePem("P-256");
const REQUIRED_SETTINGS = {
  WEATHERKIT_TEAM_ID: "TEAM123456",
  WEATHERKIT_SERVICE_ID: "com.example.weather",
  WEATHERKIT_KEY_ID: "KEY1234567",
  WEATHERKIT_PRIVATE_KEY: PEM,
};

function parseKeyAsPem(source: string) {
  const config = parseConfig({ ...REQUIRED_SETTINGS, WEATHERKIT_PRIVATE_KEY: source });
  return config.weatherKit.privateKey.export({ type: "pkcs8", format: "pem" });
}

describe("settings", () => {
  it("has the defaults that .env.example shows", () => {
    const example = parseEnv(readFileSync("server/.env.example", "utf8"));
    expect(parseConfig({ ...example, ...REQUIRED_SETTINGS })).toEqual(
      parseConfig(REQUIRED_SETTINGS),
    );
  });

  it("names every missing setting at once", () => {
    expect(() => parseConfig({})).toThrow(/TEAM_ID.*SERVICE_ID.*KEY_ID.*PRIVATE_KEY/s);
  });

  it("treats a blank setting as missing", () => {
    const environment = { ...REQUIRED_SETTINGS, WEATHERKIT_KEY_ID: " " };
    expect(() => parseConfig(environment)).toThrow("WEATHERKIT_KEY_ID is required");
  });

  it.each([
    ["PORT", "80a"],
    ["PORT", "65536"],
    ["CORS_ORIGINS", "example.com"],
    ["TRUSTED_PROXIES", "true"],
    ["TRUSTED_PROXIES", "10.0.0.0/33"],
    ["RATE_LIMIT_PER_MINUTE", "0"],
    ["WEATHERKIT_BASE_URL", "weatherkit.example"],
    ["WEATHERKIT_TEAM_ID", "short"],
    ["WEATHERKIT_SERVICE_ID", "My Service"],
    ["WEATHERKIT_TIMEOUT_MS", "15000"],
    ["WEATHERKIT_DAILY_CALL_LIMIT", "-1"],
    ["WEATHERKIT_PRIVATE_KEY", "missing/AuthKey.p8"],
  ])("rejects %s=%s by name", (name, value) => {
    expect(() => parseConfig({ ...REQUIRED_SETTINGS, [name]: value })).toThrow(`${name} must be`);
  });

  it("removes a trailing slash from the base URL", () => {
    const config = parseConfig({
      ...REQUIRED_SETTINGS,
      WEATHERKIT_BASE_URL: "http://127.0.0.1:4000/",
    });
    expect(config.weatherKit.baseUrl).toBe("http://127.0.0.1:4000");
  });

  it("reduces a list of URLs to their origins", () => {
    const environment = {
      ...REQUIRED_SETTINGS,
      CORS_ORIGINS: "https://A.example/, http://b.example:8081",
    };
    expect(parseConfig(environment).corsOrigins).toEqual([
      "https://a.example",
      "http://b.example:8081",
    ]);
  });
});

describe("private key", () => {
  it.each([
    ["PEM", PEM],
    ["PEM with CRLF", PEM.replaceAll("\n", "\r\n")],
    ["PEM with escaped line breaks", PEM.replaceAll("\n", "\\n")],
    ["PEM flattened to one line", PEM.replaceAll("\n", " ")],
    ["a quoted JSON string", JSON.stringify(PEM)],
    ["the body without its header", PEM.split("\n").slice(1, -2).join("")],
    ["the whole file in base64", Buffer.from(PEM).toString("base64")],
  ])("accepts %s", (_format, source) => {
    expect(parseKeyAsPem(source)).toBe(PEM);
  });

  it("accepts the path of a .p8 file", () => {
    const directory = mkdtempSync(path.join(tmpdir(), "ebbsky-key-"));
    onTestFinished(() => rmSync(directory, { recursive: true }));
    const keyPath = path.join(directory, "AuthKey_KEY1234567.p8");
    writeFileSync(keyPath, PEM);
    expect(parseKeyAsPem(keyPath)).toBe(PEM);
  });

  it("rejects a key on another curve", () => {
    expect(() => parseKeyAsPem(generatePem("P-384"))).toThrow(ConfigError);
  });

  it("does not quote a damaged key in the error", () => {
    expect(() => parseKeyAsPem(PEM.slice(0, 100))).toThrow(
      expect.objectContaining({ message: expect.not.stringContaining(PEM.slice(40, 60)) }),
    );
  });
});
