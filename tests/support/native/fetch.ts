import { installNativeModule } from './installNativeModule';

interface ScriptedResponse {
  status: number;
  headers?: [string, string][];
  chunks: string[];
  /** What follows the chunks. The default is `complete`. */
  ending?: 'complete' | 'disconnect' | 'stall';
}

/** Stands for the network and the server. */
export const sendRequest = jest.fn<Promise<ScriptedResponse>, [url: string, headers: [string, string][]]>();
export const cancelStreaming = jest.fn();

class NativeResponse extends globalThis.expo.SharedObject<Record<string, (payload?: unknown) => void>> {
  script: ScriptedResponse = { status: 0, chunks: [] };

  get status() {
    return this.script.status;
  }

  get _rawHeaders() {
    return this.script.headers ?? [];
  }

  async text() {
    return this.script.chunks.join('');
  }

  async startStreaming() {
    const { chunks, ending = 'complete' } = this.script;
    for (const chunk of chunks) this.emit('didReceiveResponseData', new TextEncoder().encode(chunk));
    setImmediate(() => {
      if (ending === 'complete') this.emit('didComplete');
      if (ending === 'disconnect') this.emit('didFailWithError', 'The network connection was lost.');
    });
    return null;
  }

  cancelStreaming() {
    cancelStreaming();
  }
}

class NativeRequest {
  constructor(private readonly response: NativeResponse) {}

  async start(url: string, { headers }: { headers: [string, string][] }) {
    this.response.script = await sendRequest(url, headers);
  }

  cancel() {
    this.response.script.ending = 'stall';
  }
}

installNativeModule('ExpoFetchModule', { NativeRequest, NativeResponse });

beforeEach(() => {
  sendRequest.mockReset();
  cancelStreaming.mockReset();
});
