import type { Clock } from '@/domain/time';
import { getDeliveryPriority, getThreatLevel } from '@/domain/warnings/ranking';
import { isWarningExpired } from '@/domain/warnings/warning';

import type { Alert } from './parse-alert';

/** The result of the latest successful poll. It is in memory, so the map has warnings while PostgreSQL is down. */
export interface ActiveAlerts {
  recordPoll: (alerts: Alert[]) => void;
  /** The latest alert of each listed event that is in effect: tornado warnings first, then newest first. */
  getAlerts: () => Alert[];
  getLastSuccessfulPollMs: () => number | null;
}

export function createActiveAlerts(clock: Clock): ActiveAlerts {
  // Events that are no longer listed remain until they expire, because a stale response can list them again.
  const latestAlertByEventKey = new Map<string, Alert>();
  let listedEventKeys = new Set<string>();
  let lastSuccessfulPollMs: number | null = null;

  function recordPoll(alerts: Alert[]): void {
    lastSuccessfulPollMs = clock.getNowMs();
    listedEventKeys = new Set(alerts.map(({ warning }) => warning.eventKey));
    for (const alert of alerts) {
      const known = latestAlertByEventKey.get(alert.warning.eventKey);
      latestAlertByEventKey.set(alert.warning.eventKey, known ? mergeAlerts(known, alert) : alert);
    }
    for (const [eventKey, { warning }] of latestAlertByEventKey) {
      if (isWarningExpired(warning, lastSuccessfulPollMs)) latestAlertByEventKey.delete(eventKey);
    }
  }

  function isActive({ warning, endsEvent }: Alert): boolean {
    return (
      listedEventKeys.has(warning.eventKey) && !endsEvent && !isWarningExpired(warning, clock.getNowMs())
    );
  }

  return {
    recordPoll,
    getAlerts: () => [...latestAlertByEventKey.values()].filter(isActive).sort(compareUrgency),
    getLastSuccessfulPollMs: () => lastSuccessfulPollMs,
  };
}

export function hasPolygon({ warning }: Alert): boolean {
  return warning.polygons.length > 0;
}

/** Returns the later of two alerts of one event, with the polygons of the earlier if it has none. */
function mergeAlerts(known: Alert, received: Alert): Alert {
  const [earlier, later] = isSuperseded(known, received) ? [known, received] : [received, known];
  if (hasPolygon(later)) return later;
  return { ...later, warning: { ...later.warning, polygons: earlier.warning.polygons } };
}

function isSuperseded(known: Alert, received: Alert): boolean {
  if (received.sentAtMs !== known.sentAtMs) return received.sentAtMs > known.sentAtMs;
  // A partial cancellation is a cancellation and a continuation with equal times. The event continues.
  if (received.endsEvent !== known.endsEvent) return known.endsEvent;
  // Times are whole minutes, so a correction that raises the threat can have the time of the original.
  return getThreatLevel(received.warning) >= getThreatLevel(known.warning);
}

function compareUrgency(first: Alert, second: Alert): number {
  const priorityDifference = getDeliveryPriority(first.warning) - getDeliveryPriority(second.warning);
  return priorityDifference || second.sentAtMs - first.sentAtMs;
}
