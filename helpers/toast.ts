import {createContext, useContext} from 'react';
import {createObservable} from '../domain/events/Observable';

export interface Toast {
  message: string;
  onUndo?: () => void;
  isError?: boolean;
}

/** One value for the whole app, so that a toast outlives the screen that raised it. */
export const ToastContext = createContext(createObservable<Toast | null>(null));

export function useShowToast(): (toast: Toast) => void {
  return useContext(ToastContext).setValue;
}
