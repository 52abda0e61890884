import { once } from 'node:events';
import http from 'node:http';
import net, { type AddressInfo } from 'node:net';

export type Fault =
  | { type: 'lostRequest' }
  /** The server handles the request, and its answer never arrives. */
  | { type: 'lostResponse' }
  /** The connection breaks after this fraction of the body has reached the server. */
  | { type: 'brokenUpload'; fraction: number }
  | { type: 'alteredUpload' }
  | { type: 'errorStatus'; status: number; reason?: string };

export interface ProxiedRequest {
  method: string;
  path: string;
  headers: http.IncomingHttpHeaders;
  bodyByteCount: number;
}

export function isUpload({ method, path }: ProxiedRequest): boolean {
  return method === 'PUT' && path.includes('/photos/');
}

/** One phone's network: a loopback proxy in front of the server, so that its faults affect no other test. */
export class FaultProxy {
  url = '';
  readonly requests: ProxiedRequest[] = [];
  chooseFault: (request: ProxiedRequest) => Fault | null | Promise<Fault | null> = () => null;
  /** Sees each answer of the server, including those that are then lost. */
  onResponse: (request: ProxiedRequest, body: Buffer) => void = () => undefined;
  private isOffline = false;
  private readonly sockets = new Set<net.Socket>();
  private readonly server = http.createServer((request, response) => {
    this.handleRequest(request, response).catch(() => response.destroy());
  });

  constructor(private readonly serverUrl: URL) {}

  async start(): Promise<void> {
    this.server.on('connection', (socket) => {
      if (this.isOffline) socket.destroy();
      this.sockets.add(socket.on('close', () => this.sockets.delete(socket)));
    });
    this.server.on('upgrade', (request, socket) => {
      const headerLines = Object.entries(request.headers).map(([name, value]) => `${name}: ${value}`);
      const upstream = net.connect(Number(this.serverUrl.port), this.serverUrl.hostname);
      upstream.write([`GET ${request.url} HTTP/1.1`, ...headerLines, '', ''].join('\r\n'));
      upstream.on('error', () => socket.destroy()).pipe(socket);
      socket.on('error', () => upstream.destroy()).pipe(upstream);
      socket.on('close', () => upstream.destroy());
    });
    // The client would otherwise race the closing of an idle connection.
    this.server.keepAliveTimeout = 0;
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    this.url = `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  setOffline(isOffline: boolean): void {
    this.isOffline = isOffline;
    if (isOffline) for (const socket of this.sockets) socket.destroy();
  }

  /** Applies `fault` to the next request that matches. */
  failOnce(matches: (request: ProxiedRequest) => boolean, fault: Fault): void {
    let hasFailed = false;
    this.chooseFault = (request) => {
      if (hasFailed || !matches(request)) return null;
      hasFailed = true;
      return fault;
    };
  }

  async stop(): Promise<void> {
    this.setOffline(true);
    await once(this.server.close(), 'close');
  }

  private async handleRequest(request: http.IncomingMessage, response: http.ServerResponse): Promise<void> {
    const body = Buffer.concat(await request.toArray());
    const proxiedRequest = {
      method: request.method ?? '',
      path: request.url ?? '',
      headers: request.headers,
      bodyByteCount: body.length,
    };
    this.requests.push(proxiedRequest);
    const fault = await this.chooseFault(proxiedRequest);

    if (fault?.type === 'lostRequest') return void response.destroy();
    if (fault?.type === 'errorStatus') {
      response.writeHead(fault.status, { 'Content-Type': 'application/json' });
      return void response.end(JSON.stringify({ reason: fault.reason }));
    }
    const upstream = http.request(new URL(proxiedRequest.path, this.serverUrl), {
      method: request.method,
      headers: { ...request.headers, connection: 'close' },
      agent: false,
    });
    upstream.on('error', () => response.destroy());
    if (fault?.type === 'brokenUpload') {
      // Ending the socket, unlike destroying it, delivers the bytes that were written.
      upstream.write(body.subarray(0, Math.floor(body.length * fault.fraction)), () => upstream.socket?.end());
      upstream.on('response', () => response.destroy());
      return;
    }
    if (fault?.type === 'alteredUpload') body.writeUInt8(body.readUInt8(body.length - 1) ^ 0xff, body.length - 1);
    upstream.end(body);
    const [upstreamResponse] = (await once(upstream, 'response')) as [http.IncomingMessage];
    const responseBody = Buffer.concat(await upstreamResponse.toArray());
    this.onResponse(proxiedRequest, responseBody);
    if (fault?.type === 'lostResponse') return void response.destroy();
    response.writeHead(upstreamResponse.statusCode ?? 502, upstreamResponse.headers).end(responseBody);
  }
}
