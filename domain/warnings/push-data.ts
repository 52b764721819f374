import { z } from 'zod';

import { warningSchema, type WarningEvent } from './warning';

/** Android notification channels. The phone creates them and the backend names one in each message. */
export const CHANNEL_ID_BY_EVENT: Record<WarningEvent, string> = {
  'Tornado Warning': 'tornado-warnings',
  'Severe Thunderstorm Warning': 'severe-thunderstorm-warnings',
};

/** The application data of a notification. It holds the whole warning, so the detail opens offline. */
export const pushDataSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('warning'), warning: warningSchema }),
  z.object({ type: z.literal('test') }),
]);

export type PushData = z.infer<typeof pushDataSchema>;
