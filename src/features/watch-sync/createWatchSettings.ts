import {
  type Language,
  type MatchFormat,
  MAX_WATCH_NAME_LENGTH,
  normalizeName,
  type Sport,
  WATCH_PROTOCOL_VERSION,
  type WatchSettings,
} from '@wristpoint/domain';

interface PhoneSettings {
  language: Language;
  isHapticsEnabled: boolean;
  defaultFormats: Record<Sport, MatchFormat>;
}

export function createWatchSettings(
  settings: PhoneSettings,
  recentOpponents: string[],
): WatchSettings {
  const shortNames = recentOpponents.map(name =>
    normalizeName(name, MAX_WATCH_NAME_LENGTH),
  );
  return {
    protocolVersion: WATCH_PROTOCOL_VERSION,
    language: settings.language,
    haptics: settings.isHapticsEnabled,
    defaultFormats: settings.defaultFormats,
    recentOpponents: [...new Set(shortNames)],
  };
}
