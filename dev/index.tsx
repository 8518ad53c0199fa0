import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { DatePickerContext } from '@/components/forms/DatePickerContext';
import { DeviceDatePicker } from '@/components/forms/DeviceDatePicker';
import { deviceServices } from '@/services/deviceServices';
import { ServicesContext } from '@/services/ServicesContext';
import { BrowserDatePicker } from './browser/BrowserDatePicker';
import { createBrowserServices } from './browser/browserServices';
import { createDevServices } from './devServices';

const isBrowser = Platform.OS === 'web';
const defaultOptions = { dataset: process.env.EXPO_PUBLIC_DATASET };
const services = isBrowser ? createBrowserServices(defaultOptions) : createDevServices(deviceServices, defaultOptions);
const routes = require.context('../src/app');

function DevApp(): ReactNode {
  return (
    <ServicesContext value={services}>
      <DatePickerContext value={isBrowser ? BrowserDatePicker : DeviceDatePicker}>
        <ExpoRoot context={routes} />
      </DatePickerContext>
    </ServicesContext>
  );
}

registerRootComponent(DevApp);
