import { createPrivateKey, type KeyObject } from "node:crypto";
import { existsSync, readFileSync } from "node:fs";

/**
 * Loads an ES256 signing key. `source` is the path of a .p8 file, its contents (line breaks
 * intact, escaped or flattened; PEM header optional), or the whole file in base64.
 */
export function loadPrivateKey(source: string): KeyObject {
  const text = existsSync(source) ? readFileSync(source, "utf8") : source;
  const decodedText = Buffer.from(text, "base64").toString();
  const pem = decodedText.includes("-----BEGIN") ? decodedText : text;
  const base64Body = pem.replace(/-----[A-Z ]+-----|\\+[rn]|\s/g, "");

  const key = createPrivateKey({
    key: Buffer.from(base64Body, "base64"),
    format: "der",
    type: "pkcs8",
  });
  const curve = key.asymmetricKeyDetails?.namedCurve;
  if (curve !== "prime256v1") throw new Error(`Expected curve prime256v1, received ${curve}`);
  return key;
}
