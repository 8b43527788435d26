import { useEffect, useReducer } from 'react';
import { useAppSelector } from '../../shared/redux/hooks';

const MILLISECONDS_PER_SECOND = 1_000;

interface PinLock {
  isLocked: boolean;
  remainingSeconds: number;
}

/** Renders its component every second while the PIN is locked. */
export function usePinLock(): PinLock {
  const lockedUntil = useAppSelector(state => state.pinLock.lockedUntil);
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  const remainingMs = lockedUntil ? Math.max(0, Date.parse(lockedUntil) - Date.now()) : 0;
  const isLocked = remainingMs > 0;

  useEffect(() => {
    if (!isLocked) {
      return undefined;
    }
    const timer = setInterval(forceRender, MILLISECONDS_PER_SECOND);
    return () => clearInterval(timer);
  }, [isLocked]);

  return { isLocked, remainingSeconds: Math.ceil(remainingMs / MILLISECONDS_PER_SECOND) };
}
