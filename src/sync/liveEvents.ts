import type { Unsubscribe } from '@/services/types';

import { createRetrySchedule } from './retrySchedule';
import type { Workspace } from './workspace';

type LiveEvent = { type: 'ready' | 'credits_changed' } | { type: 'file_changed' | 'report_ready'; fileId: string };

/** Listens to the server's events. They only say what to pull, so a missed one delays an update and loses none. */
export function subscribeToLiveEvents({ services, token, engine, signal }: Workspace): Unsubscribe {
  const reconnects = createRetrySchedule(openSocket);
  let socket: WebSocket | undefined;

  function handleEvent(event: LiveEvent): void {
    if (event.type === 'ready') {
      reconnects.reset();
      // The server is reachable again, and events may have been missed.
      void engine.syncNow();
    } else {
      engine.requestPull('fileId' in event ? event.fileId : undefined);
    }
  }

  function openSocket(): void {
    if (signal.aborted) return;
    const newSocket = new WebSocket(`${services.apiUrl.replace(/^http/, 'ws')}/events`);
    newSocket.onopen = () => newSocket.send(JSON.stringify({ token }));
    newSocket.onmessage = (message) => handleEvent(JSON.parse(message.data) as LiveEvent);
    newSocket.onclose = () => reconnects.recordFailure('socket');
    socket = newSocket;
  }

  openSocket();
  return () => {
    reconnects.reset();
    if (!socket) return;
    socket.onclose = null;
    socket.close();
  };
}
