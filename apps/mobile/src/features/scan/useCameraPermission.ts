import { useEffect, useState } from 'react';
import type { CameraPermission } from '../../services/camera';
import { useServices } from '../../services/services';

/** Prompts once and rechecks on foreground. Returns `undetermined` while the prompt is open. */
export function useCameraPermission(): CameraPermission {
  const { camera, device } = useServices();
  const [permission, setPermission] = useState(() => camera.getPermission());

  useEffect(() => {
    if (permission === 'undetermined') {
      camera.requestPermission().then(setPermission, () => setPermission('denied'));
      return undefined;
    }
    // Android reports `undetermined` after a first refusal, which must not open the prompt again.
    return device.addForegroundListener((isInForeground) => {
      if (isInForeground) {
        setPermission(camera.getPermission() === 'granted' ? 'granted' : 'denied');
      }
    });
  }, [camera, device, permission]);

  return permission;
}
