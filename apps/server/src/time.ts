export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** The timeout of one call to the mail server, Apple or Google. */
export const UPSTREAM_TIMEOUT_MS = 8_000;

export interface Clock {
  getNowMs(): number;
}

export const systemClock: Clock = { getNowMs: () => Date.now() };
