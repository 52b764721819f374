import { z } from 'zod';

const fractionSchema = z.number().min(0).max(1);

/** Whether warnings are on is part of the warning subscription's state, because the backend confirms it. */
export const settingsSchema = z.object({
  units: z.enum(['km', 'mi']),
  soundOn: z.boolean(),
  volume: fractionSchema,
  windOn: z.boolean(),
  radarOn: z.boolean(),
  radarOpacity: fractionSchema,
});

export type Settings = z.infer<typeof settingsSchema>;
export type Units = Settings['units'];

export function createDefaultSettings(units: Units): Settings {
  return { units, soundOn: true, volume: 0.7, windOn: true, radarOn: false, radarOpacity: 0.5 };
}
