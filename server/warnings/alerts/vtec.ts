// Class, action, event (office, phenomenon, significance and tracking number), start time and end time.
const VTEC_PATTERN =
  /^\/([OTEX])\.([A-Z]{3})\.([A-Z]{4}\.[A-Z]{2}\.[A-Z]\.\d{4})\.\d{6}T\d{4}Z-(\d{6}T\d{4}Z)\/$/;

interface Vtec {
  /** False for drills and experimental products. */
  isOperational: boolean;
  /** True when the alert cancels the event, announces its expiry or replaces it with another event. */
  endsEvent: boolean;
  eventKey: string;
}

/** Parses a Valid Time Event Code, such as `/O.NEW.KJAN.TO.W.0042.260601T1800Z-260601T1845Z/`. */
export function parseVtec(code: string): Vtec | null {
  const match = VTEC_PATTERN.exec(code);
  if (!match) return null;
  const [, productClass, action, event, endTime] = match;
  return {
    isOperational: productClass === 'O',
    endsEvent: action === 'CAN' || action === 'EXP' || action === 'UPG',
    // Tracking numbers restart every January, so the key includes the end time.
    eventKey: `${event}.${endTime}`,
  };
}
