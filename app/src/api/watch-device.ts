import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

/** Refreshes queries when the signal returns or the app comes to the front. */
export function watchDevice(): void {
  // NetInfo would otherwise probe a third party's server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => onlineManager.setOnline(isConnected !== false));
  AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
}
