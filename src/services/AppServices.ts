import type {AxiosInstance} from 'axios';
import type {AppLifecycle} from './AppLifecycle';
import type {BackButton} from './BackButton';
import type {Billing} from './Billing';
import type {Clipboard} from './Clipboard';
import type {CrashReporter} from './CrashReporter';
import type {DeepLinks} from './DeepLinks';
import type {DeviceLocale} from './DeviceLocale';
import type {DocumentPicker} from './DocumentPicker';
import type {EventStreamClient} from './EventStreamClient';
import type {FileStore} from './FileStore';
import type {ForegroundService} from './ForegroundService';
import type {Haptics} from './Haptics';
import type {KeyValueStorage} from './KeyValueStorage';
import type {NetworkMonitor} from './NetworkMonitor';
import type {ScreenWakeLock} from './ScreenWakeLock';
import type {ShareSheet} from './ShareSheet';
import type {Speech} from './Speech';
import type {SqlDatabase} from './SqlDatabase';
import type {SystemSettings} from './SystemSettings';
import type {TokenStore} from './TokenStore';
import type {ViewCapture} from './ViewCapture';
import type {WearableClient} from './WearableClient';
import type {WidgetHost} from './WidgetHost';

export interface AppConfig {
  appVersion: string;
  /** Origin of the backend, without a trailing slash. */
  backendUrl: string;
}

/** Every device capability that the app uses. The entry point supplies them. */
export interface AppServices {
  config: AppConfig;
  /** Opens the match database. Rejects, and leaves the file alone, when it cannot. */
  openDatabase(): Promise<SqlDatabase>;
  appLifecycle: AppLifecycle;
  backButton: BackButton;
  billing: Billing;
  clipboard: Clipboard;
  crashReporter: CrashReporter;
  deepLinks: DeepLinks;
  deviceLocale: DeviceLocale;
  documentPicker: DocumentPicker;
  eventStreamClient: EventStreamClient;
  fileStore: FileStore;
  foregroundService: ForegroundService;
  haptics: Haptics;
  /** The transport of the API client, which sets the URL, timeout and headers. */
  httpClient: AxiosInstance;
  keyValueStorage: KeyValueStorage;
  networkMonitor: NetworkMonitor;
  screenWakeLock: ScreenWakeLock;
  shareSheet: ShareSheet;
  speech: Speech;
  systemSettings: SystemSettings;
  tokenStore: TokenStore;
  viewCapture: ViewCapture;
  wearableClient: WearableClient;
  widgetHost: WidgetHost;
}
