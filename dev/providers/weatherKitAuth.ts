import { generateKeyPairSync } from "node:crypto";
import { errors, jwtVerify } from "jose";

export interface WeatherKitCredentials {
  teamId: string;
  serviceId: string;
  keyId: string;
  /** PKCS #8 PEM, as in Apple's `.p8` file. */
  privateKey: string;
}

export interface WeatherKitAuth {
  credentials: WeatherKitCredentials;
  isAuthorized(authorizationHeader: string | undefined, now: number): Promise<boolean>;
}

const TEAM_ID = "SAMPLETEAM";
const SERVICE_ID = "app.ebbsky.sample";
const KEY_ID = "SAMPLEKEY1";

/** Generates a key pair that lives only in memory, and checks tokens against it. */
export function createWeatherKitAuth(): WeatherKitAuth {
  const { publicKey, privateKey } = generateKeyPairSync("ec", { namedCurve: "P-256" });
  return {
    credentials: {
      teamId: TEAM_ID,
      serviceId: SERVICE_ID,
      keyId: KEY_ID,
      privateKey: privateKey.export({ type: "pkcs8", format: "pem" }).toString(),
    },
    async isAuthorized(authorizationHeader, now) {
      const [scheme, token] = authorizationHeader?.split(" ") ?? [];
      if (scheme !== "Bearer" || !token) return false;
      try {
        const { protectedHeader } = await jwtVerify(token, publicKey, {
          algorithms: ["ES256"],
          issuer: TEAM_ID,
          subject: SERVICE_ID,
          requiredClaims: ["exp"],
          // Also rejects an `iat` that is absent or in the future.
          maxTokenAge: "1 day",
          currentDate: new Date(now),
        });
        return protectedHeader.kid === KEY_ID && protectedHeader.id === `${TEAM_ID}.${SERVICE_ID}`;
      } catch (error) {
        if (error instanceof errors.JOSEError) return false;
        throw error;
      }
    },
  };
}
