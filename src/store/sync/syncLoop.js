import { pullChanges } from './pullChanges';
import { countFailedAttempt, pushQueue } from './pushQueue';
import { syncStateChanged } from './syncSlice';

const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;
// Detects a socket that died without a close event.
const CONNECTED_POLL_INTERVAL_MS = 120_000;

/** Pushes, then pulls: on request, on a live event, and on a timer. One cycle runs at a time. */
export const createSyncLoop = (context) => {
  const { store, services, signal } = context;
  let activeRun = null;
  let isCycleRequested = false;
  let isPushBackingOff = false;
  let isPushRetryScheduled = false;
  let retryCount = 0;
  let timer = null;
  let closeSocket = null;
  let isSocketReady = false;

  const disconnectSocket = () => {
    closeSocket?.();
    closeSocket = null;
    isSocketReady = false;
  };

  // Called after a successful pull, so the access token is fresh.
  const connectSocket = () => {
    closeSocket ??= services.live.openSocket({
      accessToken: services.api.getCredentials().accessToken,
      onReady: () => {
        isSocketReady = true;
        requestSync();
      },
      onChange: requestSync,
      onClose: () => {
        disconnectSocket();
        scheduleNextSync();
      },
    });
  };

  const scheduleNextSync = () => {
    // Restarting the timer would let frequent edits or live events postpone the retry forever.
    if (signal.aborted || isPushRetryScheduled) return;
    isPushRetryScheduled = isPushBackingOff;
    clearTimeout(timer);
    const isHealthy = isSocketReady && !isPushBackingOff;
    if (isHealthy) retryCount = 0;
    const retryDelayMs = Math.min(MIN_RETRY_DELAY_MS * 2 ** retryCount, MAX_RETRY_DELAY_MS);
    const handleTimeout = () => {
      retryCount += 1;
      syncNow();
    };
    timer = setTimeout(handleTimeout, isHealthy ? CONNECTED_POLL_INTERVAL_MS : retryDelayMs);
  };

  const runCycle = async () => {
    const pushFailure = isPushBackingOff ? null : await pushQueue(context);
    if (pushFailure) isPushBackingOff = true;
    try {
      await pullChanges(context);
    } catch (error) {
      disconnectSocket();
      const hasServerError = error.status >= 500;
      if (!signal.aborted) store.dispatch(syncStateChanged({ isOffline: true, hasServerError }));
      return;
    }
    if (signal.aborted) return;
    if (pushFailure) countFailedAttempt(context, pushFailure);
    const lastSyncedAt = new Date(services.clock.getWallTimeMs()).toISOString();
    store.dispatch(syncStateChanged({ isOffline: false, hasServerError: false, lastSyncedAt }));
    connectSocket();
  };

  const runRequestedCycles = async () => {
    do {
      isCycleRequested = false;
      // An edit reaches storage before the network. This also retries a failed write.
      await context.persistence.flush();
      if (!signal.aborted) await runCycle();
    } while (isCycleRequested);
    activeRun = null;
    scheduleNextSync();
  };

  /** Resolves after a cycle that started after the call. */
  const requestSync = () => {
    isCycleRequested = true;
    activeRun ??= runRequestedCycles();
    return activeRun;
  };

  /** Like `requestSync`, and ends the backoff after a failed push. */
  const syncNow = () => {
    isPushBackingOff = false;
    isPushRetryScheduled = false;
    return requestSync();
  };

  const unsubscribeConnectivity = services.connectivity.subscribe(() => {
    retryCount = 0;
    disconnectSocket();
    syncNow();
  });

  signal.addEventListener('abort', () => {
    unsubscribeConnectivity();
    disconnectSocket();
    clearTimeout(timer);
  });

  return { requestSync, syncNow };
};
