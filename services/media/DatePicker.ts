import type {ComponentType} from 'react';

/** Dates are YYYY-MM-DD. */
export interface DatePickerProps {
  date: string;
  theme: 'dark' | 'light';
  accentColor: string;
  onChange(date: string): void;
  /** Called only by a dialog. */
  onClose(): void;
}

/** The system's calendar. */
export interface DatePicker {
  /** True when mounting View opens a dialog. Otherwise View draws inline. */
  isDialog: boolean;
  View: ComponentType<DatePickerProps>;
}
