import type { ApiTransport } from "./api-transport";
import type { AppearanceAdapter } from "./appearance";
import type { AuthBrowser } from "./auth-browser";
import type { BackgroundTaskAdapter } from "./background-task";
import type { StoreBilling } from "./billing";
import type { DateTimePickerComponent } from "./date-time-picker";
import type { Haptics } from "./haptics";
import type { HealthSource } from "./health";
import type { DeviceLocale } from "./locale";
import type { NetworkMonitor } from "./network";
import type { NotificationAdapter } from "./notifications";
import type { SecureStorage } from "./secure-storage";
import type { SharingAdapter } from "./sharing";
import type { KeyValueStorage } from "./storage";

/** Everything that the app needs from the device. An entry point creates it and hands it in. */
export interface Adapters extends ApiTransport {
  createId: () => string;
  getNow: () => Date;
  locale: DeviceLocale;
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  network: NetworkMonitor;
  appearance: AppearanceAdapter;
  haptics: Haptics;
  sharing: SharingAdapter;
  notifications: NotificationAdapter;
  backgroundTask: BackgroundTaskAdapter;
  authBrowser: AuthBrowser;
  storeBilling: StoreBilling;
  /** Null on Android. */
  health: HealthSource | null;
  DateTimePicker: DateTimePickerComponent;
}
