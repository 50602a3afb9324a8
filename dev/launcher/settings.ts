import { parseArgs } from "node:util";
import * as v from "valibot";

export const LOOPBACK_HOST = "127.0.0.1";

function createPortSchema(defaultPort: number) {
  const message = "must be a port number from 1 to 65535";
  return v.pipe(
    v.optional(v.string(), String(defaultPort)),
    v.transform(Number),
    v.check((port) => Number.isInteger(port) && port >= 1 && port <= 65_535, message),
  );
}

const settingsSchema = v.object({
  /** The address that the browser or phone connects to. */
  host: v.optional(v.string(), LOOPBACK_HOST),
  "app-port": createPortSchema(8081),
  "server-port": createPortSchema(3000),
  "providers-port": createPortSchema(4000),
});

export type Settings = v.InferOutput<typeof settingsSchema>;

export function parseSettings(args: string[]): Settings {
  const { values } = parseArgs({
    args,
    options: {
      host: { type: "string" },
      "app-port": { type: "string" },
      "server-port": { type: "string" },
      "providers-port": { type: "string" },
    },
  });
  const parsed = v.safeParse(settingsSchema, values);
  if (parsed.success) return parsed.output;
  const [issue] = parsed.issues;
  throw new Error(`--${v.getDotPath(issue)} ${issue.message}.`);
}
