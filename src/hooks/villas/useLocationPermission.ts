import { useEffect, useState } from 'react';
import { logError } from '../../domain/failures';
import type { LocationPermission } from '../../services/location';
import { useAction } from '../useAction';
import { useForeground } from '../useForeground';
import { useServices } from '../useRuntime';

/** The permission, null until read, and the action that asks for it or opens the settings. */
export function useLocationPermission() {
  const { location } = useServices();
  const [permission, setPermission] = useState<LocationPermission | null>(null);

  useEffect(() => {
    location.getPermission().then(setPermission, logError);
  }, [location]);
  useForeground(() => location.getPermission().then(setPermission, logError));

  const [changePermission] = useAction(async () => {
    if (permission === 'undetermined') setPermission(await location.requestPermission());
    else await location.openSettings();
  });

  return { permission, changePermission };
}
