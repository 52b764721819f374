import type { Warning } from '@/domain/warnings/warning';

const MAX_PAYLOAD_BYTES = 4096;
/** Reserved for the title, the body and the provider's own fields. */
const ENVELOPE_BYTES = 512;
/** About 55 vertices. The National Weather Service draws at most 20. */
const MAX_POLYGON_BYTES = 1024;
/** In the order of truncation: the safety instruction is the last to lose text. */
const TRUNCATED_FIELDS = ['description', 'areaDesc', 'headline', 'instruction'] as const;
const FRACTION_KEPT_PER_STEP = 0.9;

/** Reduces an unusually large warning until a push that contains it is within the limit of APNs and FCM. */
export function truncateWarning(warning: Warning): Warning {
  const truncated = { ...warning };
  if (measureBytes(warning.polygons) > MAX_POLYGON_BYTES) truncated.polygons = [];
  for (const field of TRUNCATED_FIELDS) {
    while (truncated[field] !== '' && measureBytes(truncated) + ENVELOPE_BYTES > MAX_PAYLOAD_BYTES) {
      truncated[field] = shortenText(truncated[field]);
    }
  }
  return truncated;
}

/** FCM carries the data as a JSON string inside JSON, which is the larger of the two providers' encodings. */
function measureBytes(value: unknown): number {
  return Buffer.byteLength(JSON.stringify(JSON.stringify(value)));
}

/** The result has fewer code points than `text`, counting its ellipsis. */
function shortenText(text: string): string {
  const codePoints = [...text];
  const keptCount = Math.floor(codePoints.length * FRACTION_KEPT_PER_STEP) - 1;
  return keptCount > 0 ? `${codePoints.slice(0, keptCount).join('')}…` : '';
}
