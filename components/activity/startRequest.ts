import { router } from 'expo-router';
import { useEffect, useState } from 'react';

/** In memory, not in the URL, so that neither a link nor a reload can start a workout. */
let hasStartRequest = false;

/** Opens Activity, which starts recording once a treadmill connects. */
export function requestPendingStart(): void {
  hasStartRequest = true;
  router.navigate('/activity');
}

/** The request ends when the calling screen unmounts. */
export function useIsStartRequested(): boolean {
  const [isRequested] = useState(hasStartRequest);
  useEffect(() => {
    return () => {
      hasStartRequest = false;
    };
  }, []);
  return isRequested;
}
