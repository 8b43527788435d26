import { focusManager } from '@tanstack/react-query';
import { HEALTH_CHECK_INTERVAL_MS } from '../../config/timing';
import { isRefusal } from '../../services/api/ApiError';
import { subscribeToResponses } from '../../services/api/client';
import { isServerHealthy } from '../../services/api/health';
import type { NetworkService, Unsubscribe } from '../../services/device/types';

/**
 * Reports offline while the phone has no network or the server does not answer. One failed request
 * does not prove the latter, so it only starts a health check, which repeats until it succeeds.
 */
export function monitorConnectivity(
  network: NetworkService,
  listener: (isOnline: boolean) => void,
): Unsubscribe {
  let hasNetwork = true;
  let isServerReachable = true;
  let isChecking = false;
  let isStopped = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function setServerReachable(isReachable: boolean): void {
    isServerReachable = isReachable;
    clearTimeout(retryTimer);
    if (!isReachable) {
      retryTimer = setTimeout(checkServer, HEALTH_CHECK_INTERVAL_MS);
    }
    listener(hasNetwork && isServerReachable);
  }

  async function checkServer(): Promise<void> {
    if (isChecking || !hasNetwork || !focusManager.isFocused()) {
      return;
    }
    isChecking = true;
    const isHealthy = await isServerHealthy();
    isChecking = false;
    if (!isStopped) {
      setServerReachable(isHealthy);
    }
  }

  function resumeHealthChecks(): void {
    if (!isServerReachable) {
      checkServer();
    }
  }

  const subscriptions = [
    network.subscribe(isOnline => {
      hasNetwork = isOnline;
      listener(hasNetwork && isServerReachable);
      resumeHealthChecks();
    }),
    subscribeToResponses(error =>
      error === null || isRefusal(error) ? setServerReachable(true) : checkServer(),
    ),
    focusManager.subscribe(resumeHealthChecks),
  ];

  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    subscriptions.forEach(unsubscribe => unsubscribe());
  };
}
