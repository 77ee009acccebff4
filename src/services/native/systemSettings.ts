import {Linking} from 'react-native';
import type {SystemSettings} from '../SystemSettings';

export const systemSettings: SystemSettings = {
  openBluetoothSettings: () =>
    Linking.sendIntent('android.settings.BLUETOOTH_SETTINGS'),
};
