import { expect, test } from 'vitest';

import { scheduleRecording } from '@/dev/backend/replay-script';
import { TEST_TIME_MS } from '@/test/support/fake-clock';

function buildRow(strikeOffsetMs, receiveOffsetMs?) {
  return {
    timeNs: BigInt(TEST_TIME_MS) * 1_000_000n + BigInt(strikeOffsetMs * 1_000_000),
    lat: 35,
    lon: -97,
    receivedAtMs: receiveOffsetMs && TEST_TIME_MS + receiveOffsetMs,
  };
}

function scheduleStrikeOffsets(rows, offsetMinutes = 0) {
  return scheduleRecording(rows, offsetMinutes).map(({ strikeOffsetMs }) => strikeOffsetMs);
}

test('strikes are sent in the order and with the delay of their reception', () => {
  expect(scheduleRecording([buildRow(500, 9000), buildRow(1500, 4000)], 0)).toMatchObject([
    { strikeOffsetMs: -2500, sendOffsetMs: 0 },
    { strikeOffsetMs: -3500, sendOffsetMs: 5000 },
  ]);
});

test('the offset moves the first minutes into the past', () => {
  expect(scheduleStrikeOffsets([buildRow(1), buildRow(180_001)], 2)).toEqual([-120_000, 60_000]);
});

test('solutions of one discharge keep their time differences', () => {
  expect(scheduleStrikeOffsets([buildRow(1), buildRow(1), buildRow(1.25)])).toEqual([0, 0, 0.25]);
});

test('rows with equal whole-second times are spread over the time resolution', () => {
  const rows = [0, 0, 0, 0, 20_000, 20_000].map((offsetMs) => buildRow(offsetMs));
  expect(scheduleStrikeOffsets(rows)).toEqual([0, 5000, 10_000, 15_000, 20_000, 30_000]);
});

test.each([-1, 4, NaN])('offset %d is refused for a recording of 3 minutes', (offsetMinutes) => {
  expect(() => scheduleRecording([buildRow(1), buildRow(180_001)], offsetMinutes)).toThrow(
    `the offset must be from 0 to 3.0 minutes, received ${offsetMinutes}`,
  );
});

test('an empty recording is refused', () => {
  expect(() => scheduleRecording([], 0)).toThrow('the recording contains no strikes');
});
