import { Inject, Injectable } from "@nestjs/common";
import { SignJWT } from "jose";
import { HOUR_MS, MINUTE_MS } from "@/utils/time";
import type { WeatherKitConfig } from "../config";
import { CLOCK, type Clock, WEATHERKIT_CONFIG } from "../dependencies";

const TOKEN_LIFETIME_MS = HOUR_MS;
const TOKEN_RENEWAL_AGE_MS = 50 * MINUTE_MS;
// WeatherKit rejects a token whose `iat` is in its future.
const CLOCK_SKEW_MS = MINUTE_MS;

/** Signs and reuses WeatherKit's ES256 developer token. */
@Injectable()
export class TokenService {
  private cached?: { token: Promise<string>; signedAt: number };

  constructor(
    @Inject(WEATHERKIT_CONFIG) private readonly config: WeatherKitConfig,
    @Inject(CLOCK) private readonly getNow: Clock,
  ) {}

  getToken(): Promise<string> {
    const now = this.getNow();
    if (this.cached) {
      const ageMs = now - this.cached.signedAt;
      if (ageMs >= 0 && ageMs < TOKEN_RENEWAL_AGE_MS) return this.cached.token;
    }
    this.cached = { token: this.signToken(now), signedAt: now };
    return this.cached.token;
  }

  private signToken(now: number): Promise<string> {
    const { teamId, serviceId, keyId, privateKey } = this.config;
    return new SignJWT()
      .setProtectedHeader({ alg: "ES256", kid: keyId, id: `${teamId}.${serviceId}` })
      .setIssuer(teamId)
      .setSubject(serviceId)
      .setIssuedAt(new Date(now - CLOCK_SKEW_MS))
      .setExpirationTime(new Date(now + TOKEN_LIFETIME_MS))
      .sign(privateKey);
  }
}
