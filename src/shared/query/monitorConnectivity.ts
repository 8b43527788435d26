import { focusManager, type QueryCache } from '@tanstack/react-query';
import { HEALTH_CHECK_INTERVAL_MS, SLOW_RESPONSE_THRESHOLD_MS } from '../../config/timing';
import { isRefusal } from '../../services/api/ApiError';
import { subscribeToResponses } from '../../services/api/client';
import { isServerHealthy } from '../../services/api/health';
import type { NetworkService, Unsubscribe } from '../../services/device/types';

/**
 * Reports offline while the phone has no network or the server does not answer. A failed request or
 * a slow query does not prove the latter, so it only starts a health check, which repeats until the
 * server answers.
 */
export function monitorConnectivity(
  network: NetworkService,
  queryCache: QueryCache,
  listener: (isOnline: boolean) => void,
): Unsubscribe {
  let hasNetwork = true;
  let isServerReachable = true;
  let isChecking = false;
  let isStopped = false;
  let responseCount = 0;
  let checkTimer: ReturnType<typeof setTimeout> | undefined;

  function cancelScheduledCheck(): void {
    clearTimeout(checkTimer);
    checkTimer = undefined;
  }

  function scheduleCheck(delayMs: number): void {
    checkTimer ??= setTimeout(checkServer, delayMs);
  }

  function setServerReachable(isReachable: boolean): void {
    isServerReachable = isReachable;
    listener(hasNetwork && isServerReachable);
  }

  function recordResponse(): void {
    responseCount += 1;
    cancelScheduledCheck();
    setServerReachable(true);
  }

  async function checkServer(): Promise<void> {
    cancelScheduledCheck();
    if (isChecking || !hasNetwork || !focusManager.isFocused()) {
      return;
    }
    const initialResponseCount = responseCount;
    isChecking = true;
    const isHealthy = await isServerHealthy();
    isChecking = false;
    // On a slow network the check can time out although another request was answered meanwhile.
    if (!isHealthy && responseCount === initialResponseCount && !isStopped) {
      scheduleCheck(HEALTH_CHECK_INTERVAL_MS);
      setServerReachable(false);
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
      error === null || isRefusal(error) ? recordResponse() : checkServer(),
    ),
    queryCache.subscribe(event => {
      if (event.type === 'updated' && event.action.type === 'fetch') {
        scheduleCheck(SLOW_RESPONSE_THRESHOLD_MS);
      }
    }),
    focusManager.subscribe(resumeHealthChecks),
  ];

  return () => {
    isStopped = true;
    cancelScheduledCheck();
    subscriptions.forEach(unsubscribe => unsubscribe());
  };
}
