import { readFile } from 'node:fs/promises';

import { createRandomGenerator } from '@/domain/random';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';

import { parseRecording, type RecordedStrike } from './recording-parser';
import { NS_PER_MS, type ScriptedStrike, type StrikeScript } from './strike-script';

const SECOND_NS = BigInt(SECOND_MS * NS_PER_MS);
const SHUFFLE_SEED = 1;

/** The smallest step between two of the distinct `timesNs`. */
function findResolutionNs(timesNs: bigint[]): bigint {
  const sortedTimesNs = timesNs.toSorted((first, second) => Number(first - second));
  const stepsNs = sortedTimesNs.slice(1).map((timeNs, index) => timeNs - (sortedTimesNs[index] as bigint));
  return stepsNs.sort((first, second) => Number(first - second))[0] ?? SECOND_NS;
}

/** Spreads the rows of each timestamp evenly over the recording's time resolution. */
function spreadCoarseTimes(strikes: RecordedStrike[]): RecordedStrike[] {
  const random = createRandomGenerator(SHUFFLE_SEED);
  const groupsByTimeNs = new Map<bigint, RecordedStrike[]>();
  for (const strike of strikes) {
    const group = groupsByTimeNs.get(strike.timeNs) ?? [];
    // A random index, because rows that are sorted by position would sweep across the map.
    group.splice(Math.floor(random() * (group.length + 1)), 0, strike);
    groupsByTimeNs.set(strike.timeNs, group);
  }
  const resolutionNs = findResolutionNs([...groupsByTimeNs.keys()]);
  return [...groupsByTimeNs].flatMap(([timeNs, group]) => {
    const stepNs = resolutionNs / BigInt(group.length);
    return group.map((strike, index) => ({ ...strike, timeNs: timeNs + BigInt(index) * stepNs }));
  });
}

/** Shifts a recording so that its first `offsetMinutes` are history. */
export function scheduleRecording(recording: RecordedStrike[], offsetMinutes: number): ScriptedStrike[] {
  if (!recording[0]) throw new Error('the recording contains no strikes');
  const originMs = Number(recording[0].timeNs / BigInt(NS_PER_MS));
  // With whole-second times, equal timestamps are distinct strikes. Otherwise they are duplicates.
  const isCoarse = recording.every(({ timeNs }) => timeNs % SECOND_NS === 0n);
  const strikes = (isCoarse ? spreadCoarseTimes(recording) : recording)
    .map(({ timeNs, lat, lon, receivedAtMs }) => {
      const strikeOffsetMs = Number(timeNs - BigInt(originMs) * BigInt(NS_PER_MS)) / NS_PER_MS;
      return {
        lat,
        lon,
        strikeOffsetMs,
        sendOffsetMs: receivedAtMs ? receivedAtMs - originMs : strikeOffsetMs,
      };
    })
    .sort((first, second) => first.sendOffsetMs - second.sendOffsetMs);
  return shiftScript(strikes, offsetMinutes);
}

function shiftScript(strikes: ScriptedStrike[], offsetMinutes: number): ScriptedStrike[] {
  const firstSendMs = (strikes[0] as ScriptedStrike).sendOffsetMs;
  const durationMinutes = ((strikes.at(-1) as ScriptedStrike).sendOffsetMs - firstSendMs) / MINUTE_MS;
  if (!(offsetMinutes >= 0 && offsetMinutes <= durationMinutes)) {
    throw new Error(
      `the offset must be from 0 to ${durationMinutes.toFixed(1)} minutes, received ${offsetMinutes}`,
    );
  }
  const shiftMs = firstSendMs + offsetMinutes * MINUTE_MS;
  return strikes.map((strike) => ({
    ...strike,
    strikeOffsetMs: strike.strikeOffsetMs - shiftMs,
    sendOffsetMs: strike.sendOffsetMs - shiftMs,
  }));
}

export async function loadReplayScript(filePath: string, offsetMinutes: number): Promise<StrikeScript> {
  try {
    return scheduleRecording(parseRecording(await readFile(filePath, 'utf8')), offsetMinutes).values();
  } catch (cause) {
    throw new Error(`Cannot replay ${filePath}: ${(cause as Error).message}`, { cause });
  }
}
