import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { Camera } from 'expo-camera';
import { useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { prepareDecoder } from './decoder';

export type CameraState = 'starting' | 'on' | 'off' | 'denied' | 'broken';

/** iOS is `inactive` while it asks for permission, which is not the same as having left. */
function useInForeground(): boolean {
  const [state, setState] = useState(AppState.currentState);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', setState);
    return () => subscription.remove();
  }, []);
  return state !== 'background';
}

/** Asks once. After that it only looks, each time that the user comes back, perhaps from the settings. */
function usePermission(inView: boolean): 'unknown' | 'granted' | 'denied' {
  const [permission, setPermission] = useState<'unknown' | 'granted' | 'denied'>('unknown');
  const asking = useRef<Promise<{ granted: boolean }>>(undefined);

  useEffect(() => {
    if (!inView) return;
    async function isGranted(): Promise<boolean> {
      if ((await Camera.getCameraPermissionsAsync()).granted) return true;
      asking.current ??= Camera.requestCameraPermissionsAsync();
      return (await asking.current).granted;
    }
    isGranted().then(
      (granted) => setPermission(granted ? 'granted' : 'denied'),
      () => setPermission('denied'),
    );
  }, [inView]);

  return permission;
}

/** Whether the camera may run now. It is off while its screen is covered or the app is in the background. */
export function useCamera(): { state: CameraState; onBroken: () => void; retry: () => void } {
  const focused = useIsFocused();
  const inView = useInForeground() && focused;
  const permission = usePermission(inView);
  const [broken, setBroken] = useState(false);
  const decoder = useQuery({
    queryKey: ['barcode decoder'],
    queryFn: () => prepareDecoder().then(() => true),
    staleTime: Number.POSITIVE_INFINITY,
  });

  function stateNow(): CameraState {
    if (permission === 'denied') return 'denied';
    if (broken || decoder.isError) return 'broken';
    if (!inView) return 'off';
    return permission === 'granted' && decoder.isSuccess ? 'on' : 'starting';
  }

  function retry(): void {
    setBroken(false);
    void decoder.refetch();
  }

  return { state: stateNow(), onBroken: () => setBroken(true), retry };
}
