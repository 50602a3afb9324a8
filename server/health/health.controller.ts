import { Controller, Get } from "@nestjs/common";
import { SkipThrottle } from "@nestjs/throttler";

@Controller("health")
@SkipThrottle()
export class HealthController {
  /** The port opens after the place index has loaded, so any response means ready. */
  @Get()
  getHealth() {
    return { status: "ok" };
  }
}
