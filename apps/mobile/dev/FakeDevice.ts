import type { DeviceLocale } from '@gout/domain';
import type { Device } from '../src/services/device';
import { Emitter } from './Emitter';

export class FakeDevice implements Device {
  /** A BCP 47 tag such as `fr-FR` or `zh-Hant-TW`. */
  languageTag = 'en-GB';
  colorScheme = 'system';
  readonly playedHaptics: string[] = [];
  readonly openedUrls: string[] = [];
  readonly foreground = new Emitter<boolean>();
  readonly addForegroundListener = this.foreground.addListener;

  getLocales(): DeviceLocale[] {
    const [languageCode = null, ...subtags] = this.languageTag.split('-');
    const scriptCode = subtags.find((subtag) => subtag.length === 4) ?? null;
    const regionCode = subtags.find((subtag) => subtag.length === 2) ?? null;
    return [{ languageCode, scriptCode, regionCode, languageRegionCode: regionCode }];
  }

  createUuid(): string {
    return crypto.randomUUID();
  }

  setColorScheme(scheme: string): void {
    this.colorScheme = scheme;
  }

  playHaptic(kind: string): void {
    this.playedHaptics.push(kind);
  }

  async openUrl(url: string): Promise<void> {
    this.openedUrls.push(url);
  }

  openSystemSettings(): Promise<void> {
    return this.openUrl('app-settings:');
  }
}
