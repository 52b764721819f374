import { DAMAGE_THREATS, WARNING_EVENTS, type Warning } from './warning';

/** 0 without a damage threat tag, and higher for each greater threat. */
export function getThreatLevel({ damageThreat }: Warning): number {
  return DAMAGE_THREATS.indexOf(damageThreat);
}

/** The lowest value, that of a tornado warning, is delivered first. */
export function getDeliveryPriority({ event }: Warning): number {
  return WARNING_EVENTS.indexOf(event);
}
