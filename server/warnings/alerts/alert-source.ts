export interface AlertSource {
  /** The unvalidated GeoJSON features of all active alerts. A failure rejects; it is never an empty list. */
  fetchActiveAlerts: (signal: AbortSignal) => Promise<unknown[]>;
}
