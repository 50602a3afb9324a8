import { BadRequestException, type PipeTransform } from "@nestjs/common";
import * as v from "valibot";

/** Parses a query string with `schema`. The 400 response names each invalid parameter. */
export class QueryPipe<Output> implements PipeTransform<unknown, Output> {
  constructor(private readonly schema: v.GenericSchema<unknown, Output>) {}

  transform(query: unknown): Output {
    const result = v.safeParse(this.schema, query, { abortPipeEarly: true });
    if (result.success) return result.output;
    const messages = result.issues.map((issue) => `${v.getDotPath(issue)}: ${issue.message}`);
    throw new BadRequestException(messages.join(" "));
  }
}
