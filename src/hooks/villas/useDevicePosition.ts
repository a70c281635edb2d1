import { useEffect, useState } from 'react';
import { logError } from '../../domain/failures';
import { roundPosition } from '../../domain/villas/geo';
import type { GeoPoint } from '../../generated/api';
import { useServices } from '../useRuntime';
import { useLocationPermission } from './useLocationPermission';

const POSITION_TIMEOUT_MS = 8000;

export type PositionStatus = 'locating' | 'undetermined' | 'denied' | 'unavailable' | 'located';

/** The rounded position if the user allows it. It is held in memory only. */
export function useDevicePosition() {
  const { location } = useServices();
  const { permission, changePermission } = useLocationPermission();
  const [fix, setFix] = useState<GeoPoint | 'unavailable' | null>(null);

  useEffect(() => {
    if (permission !== 'granted') return;
    // A fix that arrives after the timeout still replaces the region's centre.
    const timer = setTimeout(() => setFix('unavailable'), POSITION_TIMEOUT_MS);
    location
      .getPosition()
      .then((position) => setFix(roundPosition(position)))
      .catch((error) => {
        logError(error);
        setFix('unavailable');
      })
      .finally(() => clearTimeout(timer));
    return () => clearTimeout(timer);
  }, [location, permission]);

  function getStatus(): PositionStatus {
    if (permission !== 'granted') return permission ?? 'locating';
    if (fix === null) return 'locating';
    return fix === 'unavailable' ? 'unavailable' : 'located';
  }

  const position = permission === 'granted' && fix !== 'unavailable' ? fix : null;
  return { status: getStatus(), position, changePermission };
}
