import EventSource from 'react-native-sse';
import type { EventStreamTransport } from './EventStreamTransport';

/** The server pings more often than this, so a longer interval without data means that the connection is lost. */
const IDLE_TIMEOUT_MS = 60_000;
const MIN_REOPEN_DELAY_MS = 500;
const REOPEN_JITTER_MS = 2_000;

export const xhrEventStreamTransport: EventStreamTransport = {
  connect(url, headers, listener) {
    const source = new EventSource<'ping'>(url, {
      headers,
      lineEndingCharacter: '\n',
      timeoutBeforeConnection: 0,
      pollingInterval: MIN_REOPEN_DELAY_MS + Math.random() * REOPEN_JITTER_MS,
    });
    let failureTimer: ReturnType<typeof setTimeout> | undefined;

    function close(): void {
      clearTimeout(failureTimer);
      source.removeAllEventListeners();
      source.close();
    }

    function scheduleFailure(status: number, delayMs: number): void {
      clearTimeout(failureTimer);
      failureTimer = setTimeout(() => {
        close();
        listener.onFailure(status);
      }, delayMs);
    }

    function restartIdleTimeout(): void {
      scheduleFailure(0, IDLE_TIMEOUT_MS);
    }

    source.addEventListener('ping', restartIdleTimeout);
    source.addEventListener('message', ({ data }) => {
      restartIdleTimeout();
      if (data !== null) {
        listener.onMessage(data);
      }
    });
    // The library sets its reopen timer after dispatching an error, so `close`
    // cancels that timer only when it runs in a later task.
    source.addEventListener('error', event =>
      scheduleFailure(event.type === 'error' ? event.xhrStatus : 0, 0),
    );
    restartIdleTimeout();

    return close;
  },
};
