import { createContext, type ComponentType } from 'react';
import { DeviceDatePicker, type DatePickerProps } from './DeviceDatePicker';

export const DatePickerContext = createContext<ComponentType<DatePickerProps>>(DeviceDatePicker);
