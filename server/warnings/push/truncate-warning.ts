import type { Warning } from '@/domain/warnings/warning';

const MAX_PAYLOAD_BYTES = 4096;
/** Reserved for the title, the body and the provider's own fields. */
const ENVELOPE_BYTES = 512;
/** About 55 vertices. The National Weather Service draws at most 20. */
const MAX_POLYGON_BYTES = 1024;
/** In the order of truncation: the safety instruction is the last to lose text. */
const TRUNCATED_FIELDS = ['description', 'areaDesc', 'headline', 'instruction'] as const;
const ELLIPSIS = '…';

/** Reduces an unusually large warning until a push that contains it is within the limit of APNs and FCM. */
export function truncateWarning(warning: Warning): Warning {
  const truncated = { ...warning };
  if (measureBytes(warning.polygons) > MAX_POLYGON_BYTES) truncated.polygons = [];
  for (const field of TRUNCATED_FIELDS) {
    const excessBytes = measureBytes(truncated) + ENVELOPE_BYTES - MAX_PAYLOAD_BYTES;
    if (excessBytes <= 0) break;
    truncated[field] = removeTrailingBytes(truncated[field], excessBytes);
  }
  return truncated;
}

/** FCM carries the data as a JSON string inside JSON, which is the larger of the two providers' encodings. */
function measureBytes(value: unknown): number {
  return Buffer.byteLength(JSON.stringify(JSON.stringify(value)));
}

/** Removes whole code points, each of which has at least one byte. */
function removeTrailingBytes(text: string, byteCount: number): string {
  const remainingCodePoints = [...text].slice(0, -(byteCount + Buffer.byteLength(ELLIPSIS)));
  return remainingCodePoints.length > 0 ? remainingCodePoints.join('') + ELLIPSIS : '';
}
