import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

export const isOnline = (): boolean => onlineManager.isOnline();

const subscribe = (listener: () => void): (() => void) => onlineManager.subscribe(listener);

/** Whether the device has a connection. A poor one shows as a `NetworkError` instead. */
export const useOnline = (): boolean => useSyncExternalStore(subscribe, isOnline);
