export interface SystemSettings {
  openBluetoothSettings(): Promise<void>;
}
