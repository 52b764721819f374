import { parse } from 'csv-parse/sync';
import { z } from 'zod';

import { latitudeSchema, longitudeSchema, type Position } from '@/domain/geo/position';
import { parseFrame } from '@/server/strikes/blitzortung-protocol';

const REQUIRED_COLUMNS = ['time_ns', 'lat', 'lon'];

export interface RecordedStrike extends Position {
  timeNs: bigint;
  receivedAtMs?: number;
}

const decimalSchema = z
  .string()
  .regex(/^[+-]?\d*\.?\d+(e[+-]?\d+)?$/i, 'expected a number such as -97.5164')
  .transform(Number);

const csvRowSchema = z.object({
  time_ns: z.string().regex(/^\d{19}$/, 'expected 19 digits'),
  lat: decimalSchema.pipe(latitudeSchema),
  lon: decimalSchema.pipe(longitudeSchema),
  received_at_ms: z
    .string()
    .regex(/^\d{13}$/, 'expected 13 digits')
    .transform(Number)
    .optional(),
});

const jsonLineSchema = z.object({ raw: z.string(), received_at_ms: z.int().optional() });

function parseFields<Output>(schema: z.ZodType<Output>, fields: unknown): Output {
  const { success, data, error } = schema.safeParse(fields, { reportInput: true });
  if (success) return data;
  const causes = error.issues.map(
    ({ path, input, message }) => `${path.join()} is ${JSON.stringify(input)}: ${message}`,
  );
  throw new Error(causes.join('; '));
}

function parseAtLine<Result>(lineNumber: number, parseLine: () => Result): Result {
  try {
    return parseLine();
  } catch (cause) {
    throw new Error(`line ${lineNumber}: ${(cause as Error).message}`, { cause });
  }
}

function parseCsvHeader(header: string[]): string[] {
  const columns = header.map((name) => name.toLowerCase());
  if (REQUIRED_COLUMNS.every((name) => columns.includes(name))) return columns;
  throw new Error(
    `the first row must name the columns ${REQUIRED_COLUMNS.join()}, received "${header.join()}"`,
  );
}

function parseCsvRow(row: unknown): RecordedStrike {
  const { time_ns, lat, lon, received_at_ms } = parseFields(csvRowSchema, row);
  return { timeNs: BigInt(time_ns), lat, lon, receivedAtMs: received_at_ms };
}

function parseJsonLine(line: string): RecordedStrike[] {
  if (line === '') return [];
  const { raw, received_at_ms } = parseFields(jsonLineSchema, JSON.parse(line));
  const frame = parseFrame(raw);
  if (frame.type === 'invalid') throw new Error(`raw is not a strike frame: ${frame.cause}`);
  if (frame.type === 'session-end') return [];
  return [{ ...frame.strike, timeNs: BigInt(frame.strike.timeNs), receivedAtMs: received_at_ms }];
}

/** Accepts CSV with `time_ns,lat,lon[,received_at_ms]`, or JSON Lines with `raw[,received_at_ms]`. */
export function parseRecording(text: string): RecordedStrike[] {
  if (text.trimStart().startsWith('{')) {
    return text
      .split('\n')
      .flatMap((line, index) => parseAtLine(index + 1, () => parseJsonLine(line.trim())));
  }
  return parse<RecordedStrike, Record<string, string>>(text, {
    bom: true,
    columns: parseCsvHeader,
    delimiter: [',', ';', '\t'],
    record_delimiter: ['\r\n', '\n', '\r'],
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
    trim: true,
    on_record: (row, { lines }) => parseAtLine(lines, () => parseCsvRow(row)),
  });
}
