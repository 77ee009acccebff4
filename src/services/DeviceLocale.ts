import type {Language} from '@wristpoint/domain';

export interface DeviceLocale {
  /** Returns the supported language that best fits the device's preferences. */
  getLanguage(): Language;
}
