import NativeForegroundService from '../../specs/NativeForegroundService';
import type {ForegroundService} from '../ForegroundService';

export const foregroundService: ForegroundService = {
  startService: ({title, text}, stopAtMs) =>
    NativeForegroundService.startService(title, text, stopAtMs),
  stopService: () => NativeForegroundService.stopService(),
};
