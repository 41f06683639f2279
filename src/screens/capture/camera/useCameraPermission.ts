import {useEffect, useState} from 'react';
import {useServices} from '../../../context/ServicesContext';
import type {CameraPermission} from '../../../platform/Camera';
import {logError} from '../../../utils/logError';

/** Asks once, then checks again on each return from the system settings. Null until answered. */
export function useCameraPermission(): CameraPermission | null {
  const {platform, foreground} = useServices();
  const [permission, setPermission] = useState<CameraPermission | null>(null);

  useEffect(() => {
    function applyPermission(result: Promise<CameraPermission>): void {
      result.then(setPermission, error => {
        logError('Reading the camera permission', error);
        setPermission('denied');
      });
    }
    applyPermission(platform.camera.requestPermission());
    return foreground.subscribe(() => applyPermission(platform.camera.getPermission()));
  }, [platform, foreground]);

  return permission;
}
