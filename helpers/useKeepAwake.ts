import {useCallback} from 'react';
import {useServices} from '../services/useServices';
import {useActiveEffect} from './navigation';

export function useKeepAwake(): void {
  const {wakeLock} = useServices();
  useActiveEffect(useCallback(() => wakeLock.acquire(), [wakeLock]));
}
