import {
  type ArgumentsHost,
  Catch,
  type ExceptionFilter,
  HttpException,
  Inject,
  InternalServerErrorException,
} from "@nestjs/common";
import type { FastifyReply } from "fastify";
import { LOGGER, type ServerLogger } from "../dependencies";
import { ProviderError } from "./providerError";

/** Returns the error's name and stack frames. Its message is omitted: it can quote user input. */
function formatRedactedError(error: unknown): string {
  if (!(error instanceof Error)) return `Unhandled ${typeof error}`;
  const frames = error.stack?.split("\n").slice(error.message.split("\n").length) ?? [];
  return [`Unhandled ${error.name}`, ...frames].join("\n");
}

/** Sends every error as `{ statusCode, message }`, and logs those that the client did not cause. */
@Catch()
export class ErrorFilter implements ExceptionFilter {
  constructor(@Inject(LOGGER) private readonly logger: ServerLogger) {}

  catch(error: unknown, host: ArgumentsHost): void {
    const reply = host.switchToHttp().getResponse<FastifyReply>();
    const exception = error instanceof HttpException ? error : new InternalServerErrorException();
    const statusCode = exception.getStatus();

    if (error instanceof ProviderError) {
      this.logger.warn(`Responded ${statusCode}: ${error.logDetail}`);
      if (error.retryAfterSeconds) reply.header("Retry-After", error.retryAfterSeconds);
    } else if (exception !== error) {
      this.logger.error(formatRedactedError(error));
    }
    reply.status(statusCode).send({ statusCode, message: exception.message });
  }
}
