import { describe, expect, it } from "vitest";
import { startTestServer } from "@/test/support/server/testServer";

describe("CORS", () => {
  it.each([
    ["allows any origin by default", "", "*"],
    ["allows a listed origin", "https://app.example", "https://app.example"],
    ["does not allow an unlisted origin", "https://other.example", undefined],
  ])("%s", async (_behavior, corsOrigins, expectedHeader) => {
    const { client } = await startTestServer({ environment: { CORS_ORIGINS: corsOrigins } });
    const { headers } = await client.get("/health", { headers: { Origin: "https://app.example" } });
    expect(headers["access-control-allow-origin"]).toBe(expectedHeader);
  });

  it("lets a browser read an error response", async () => {
    const { client } = await startTestServer();
    const { status, headers } = await client.get("/v1/unknown");
    expect([status, headers["access-control-allow-origin"]]).toEqual([404, "*"]);
  });
});

describe("an unexpected error", () => {
  const placeIndex = {
    get regions() {
      throw new TypeError("Cannot search for\nOcracoke");
    },
  };

  it("returns a generic 500", async () => {
    const { client } = await startTestServer({ placeIndex });
    const { data } = await client.get("/v1/places?q=Ocracoke");
    expect(data).toEqual({ statusCode: 500, message: "Internal Server Error" });
  });

  it("is logged with its stack and without its message", async () => {
    const { client, logLines } = await startTestServer({ placeIndex });
    await client.get("/v1/places?q=Ocracoke");
    expect(logLines.join()).toMatch(/^Unhandled TypeError\n.*searchTowns/s);
    expect(logLines.join()).not.toContain("Ocracoke");
  });
});
