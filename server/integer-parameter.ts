import { z } from 'zod';

interface IntegerRange {
  min: number;
  max: number;
  step?: number;
}

/** The schema of an integer in a URL path. Each of its error messages has the received value. */
export function createIntegerParameterSchema({ min, max, step = 1 }: IntegerRange): z.ZodType<number> {
  const buildCheckOptions = (requirement: string): z.core.$ZodCustomParams => ({
    error: ({ input }) => `must be ${requirement}, received ${String(input)}`,
    abort: true,
  });
  return z
    .string()
    .refine((text) => /^-?\d+$/.test(text), buildCheckOptions('an integer'))
    .transform(Number)
    .refine((value) => value >= min && value <= max, buildCheckOptions(`from ${min} to ${max}`))
    .refine((value) => value % step === 0, buildCheckOptions(`a multiple of ${step}`));
}
