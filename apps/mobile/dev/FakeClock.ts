import { tzOffset } from '@date-fns/tz';
import type { Clock } from '../src/services/device';

export class FakeClock implements Clock {
  private fixedNowMs: number | null = null;
  /** An IANA time zone name. */
  timeZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;

  /** Stops the clock at the ISO 8601 `timestamp`. Until then it follows the real time. */
  setTime(timestamp: string): void {
    this.fixedNowMs = Date.parse(timestamp);
  }

  getNowMs(): number {
    return this.fixedNowMs ?? Date.now();
  }

  getUtcOffsetMinutes(): number {
    return tzOffset(this.timeZone, new Date(this.getNowMs()));
  }
}
