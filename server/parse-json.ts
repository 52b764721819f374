import { z } from 'zod';

/** An error names `sourceName` and never quotes `bytes`, which can contain a key or a user's location. */
export function parseJson<Output>(bytes: Buffer, schema: z.ZodType<Output>, sourceName: string): Output {
  try {
    return schema.parse(JSON.parse(bytes.toString()));
  } catch (error) {
    // The message of a SyntaxError quotes the input.
    const reason =
      error instanceof z.ZodError ? `invalid: ${z.prettifyError(error)}` : `not JSON (${bytes.length} bytes)`;
    throw new Error(`${sourceName} is ${reason}`);
  }
}
