interface ClockSample {
  /** Device time. */
  sentAt: number;
  serverTime: number;
  /** Device time. */
  receivedAt: number;
}

/**
 * Returns the server's time minus the device's. The server read its clock at some point of the round trip, so an
 * offset that agrees with any such point is kept: a response can wait for minutes while the app is suspended.
 */
export function updateClockOffset(offsetMs: number, { sentAt, serverTime, receivedAt }: ClockSample): number {
  const isConsistent = sentAt + offsetMs <= serverTime && serverTime <= receivedAt + offsetMs;
  // Measured on receipt, not at the midpoint: a function's cold start delays only the request.
  return isConsistent ? offsetMs : serverTime - receivedAt;
}
