import type { Position } from '@/domain/geo/position';
import type { StrikeRecord } from '@/domain/strikes/feed-messages';
import { roundStrikePosition } from '@/server/strikes/blitzortung-protocol';

export const NS_PER_MS = 1_000_000;

/** Both times are relative to the start of the script. Negative times are its history. */
export interface ScriptedStrike extends Position {
  strikeOffsetMs: number;
  sendOffsetMs: number;
}

/** Ordered by `sendOffsetMs`. */
export type StrikeScript = IterableIterator<ScriptedStrike>;

interface ScriptCursor {
  /** Returns the strikes to be sent up to `timeMs` that no earlier call has returned. */
  takeStrikesUntil: (timeMs: number) => StrikeRecord[];
}

/** `startMs` is an integer. It is separate from `offsetMs` because their sum would lose the nanoseconds. */
export function createStrikeRecord(position: Position, startMs: number, offsetMs = 0): StrikeRecord {
  const timeNs = BigInt(startMs) * BigInt(NS_PER_MS) + BigInt(Math.round(offsetMs * NS_PER_MS));
  return { timeNs: String(timeNs), ...roundStrikePosition(position) };
}

export function createScriptCursor(script: StrikeScript, startMs: number): ScriptCursor {
  let next = script.next();
  return {
    takeStrikesUntil: (timeMs) => {
      const strikes = [];
      while (!next.done && startMs + next.value.sendOffsetMs <= timeMs) {
        strikes.push(createStrikeRecord(next.value, startMs, next.value.strikeOffsetMs));
        next = script.next();
      }
      return strikes;
    },
  };
}
