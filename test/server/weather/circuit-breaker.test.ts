import { expect, test } from 'vitest';

import { createCircuitBreaker } from '@/server/weather/circuit-breaker';
import { ProviderLimitError } from '@/server/weather/provider-errors';
import { createFakeClock } from '@/test/support/fake-clock';

const returnValue = () => Promise.resolve('value');
const throwFailure = () => Promise.reject(new Error('failure'));
const throwLimitError = () => Promise.reject(new ProviderLimitError('limit'));

async function createBreakerAfterCalls(calls) {
  const clock = createFakeClock();
  const breaker = createCircuitBreaker(clock);
  for (const call of calls) await Promise.allSettled([breaker.runCall(call)]);
  return { breaker, clock };
}

test('two failures leave the breaker closed', async () => {
  const { breaker } = await createBreakerAfterCalls([throwFailure, throwFailure]);
  expect(await breaker.runCall(returnValue)).toBe('value');
});

test('a success resets the failure count', async () => {
  const { breaker } = await createBreakerAfterCalls([throwFailure, throwFailure, returnValue, throwFailure]);
  expect(await breaker.runCall(returnValue)).toBe('value');
});

test('the breaker is open 59 s after three consecutive failures', async () => {
  const { breaker, clock } = await createBreakerAfterCalls([throwFailure, throwFailure, throwFailure]);
  clock.advanceTime(59_000);
  await expect(breaker.runCall(returnValue)).rejects.toThrow('failure');
});

test('one limit error opens the breaker', async () => {
  const { breaker } = await createBreakerAfterCalls([throwLimitError]);
  await expect(breaker.runCall(returnValue)).rejects.toThrow('limit');
});

test('the breaker closes after 60 s', async () => {
  const { breaker, clock } = await createBreakerAfterCalls([throwLimitError]);
  clock.advanceTime(60_000);
  expect(await breaker.runCall(returnValue)).toBe('value');
});
