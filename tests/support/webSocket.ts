const NodeWebSocket = jest.requireActual<typeof WebSocket>('ws');

/** Node 20 has no WebSocket. That of `ws` throws an error that has no listener, which a phone's ignores. */
export class TestWebSocket extends NodeWebSocket {
  constructor(url: string | URL) {
    super(url);
    this.addEventListener('error', () => undefined);
  }
}
