import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { AndroidDateTimePicker } from './components/dateTimePicker/AndroidDateTimePicker.js';
import { IosDateTimePicker } from './components/dateTimePicker/IosDateTimePicker.js';
import { getDeviceLocale } from './services/deviceLocale.js';
import { fileExporter } from './services/fileExporter.js';
import { pickFile } from './services/filePicker.js';
import { playSelectionHaptic } from './services/haptics.js';
import { systemAppearance } from './services/systemAppearance.js';
import { systemClock } from './services/systemClock.js';

/** The real services, apart from `widgetBridge`, whose native module Expo Go lacks. */
export const deviceServices = {
  storage: AsyncStorage,
  clock: systemClock,
  createId: randomUUID,
  fileExporter,
  getDeviceLocale,
  pickFile,
  playSelectionHaptic,
  systemAppearance,
  DateTimePicker: Platform.select({ ios: IosDateTimePicker, android: AndroidDateTimePicker }),
};
