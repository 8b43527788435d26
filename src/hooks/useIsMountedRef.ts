import { useEffect, useRef, type RefObject } from 'react';

/** For the continuation of a request, which may run after the screen or the session has ended. */
export function useIsMountedRef(): RefObject<boolean> {
  const isMountedRef = useRef(true);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);
  return isMountedRef;
}
