import { randomUUID } from 'node:crypto';
import { Agent } from 'node:http';

import axios, { type AxiosError, type AxiosInstance } from 'axios';

import type { StoredSession } from '@/services/types';

export interface Faults {
  alterBytes?: boolean;
  delayMs?: number;
  errorStatusCode?: number;
  paymentResult?: 'approved' | 'declined' | 'pending';
}

interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface TestAccount extends StoredSession {
  /** Calls the API as this account, and rejects on a status outside 2xx. */
  client: AxiosInstance;
}

export function createEmail(): string {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

/** An `AxiosError` is circular, so a Jest worker that reports one crashes and hides which test failed. */
function throwSerializableError({ config, message, response }: AxiosError): never {
  const error = new Error(`${config?.method} ${config?.url}: ${message} ${JSON.stringify(response?.data) ?? ''}`);
  throw Object.assign(error, { response: response && { status: response.status, data: response.data } });
}

function createClient(baseURL: string, headers?: Record<string, string>): AxiosInstance {
  // A reused connection would race the server's idle timeout.
  const client = axios.create({ baseURL, headers, proxy: false, httpAgent: new Agent({ keepAlive: false }) });
  client.interceptors.response.use(undefined, throwSerializableError);
  return client;
}

export type StandInApi = ReturnType<typeof createStandInApi>;

/** Calls the stand-in server at `url` from outside the app. */
export function createStandInApi(url: string) {
  const client = createClient(url);

  function createAccountClient({ token }: StoredSession): AxiosInstance {
    return createClient(url, { Authorization: `Bearer ${token}` });
  }

  async function listMail(email: string): Promise<Mail[]> {
    return (await client.get<Mail[]>('/dev/mail', { params: { to: email } })).data;
  }

  /** Returns the code in the newest mail to `email`. */
  async function getSignInCode(email: string): Promise<string> {
    const [newestMail] = await listMail(email);
    const code = newestMail?.text.match(/\b\d{6}\b/)?.[0];
    if (!code) throw new Error(`No mail to ${email} contains a sign-in code.`);
    return code;
  }

  return {
    url,
    client,
    createAccountClient,
    listMail,
    getSignInCode,
    /** Creates a new account unless `email` names an existing one. */
    async signIn(email = createEmail()): Promise<TestAccount> {
      await client.post('/auth/code', { email });
      const { data } = await client.post<StoredSession>('/auth/verify', { email, code: await getSignInCode(email) });
      return { ...data, client: createAccountClient(data) };
    },
    /** Replaces all faults; `{}` clears them. */
    async setFaults(faults: Faults): Promise<void> {
      await client.put('/dev/faults', faults);
    },
    async confirmPendingPayments(): Promise<void> {
      await client.post('/dev/store/confirmations');
    },
    async runMaintenance(): Promise<void> {
      await client.post('/dev/jobs/maintenance');
    },
    async getUsage(userId: string): Promise<{ rowCount: number; objectCount: number }> {
      return (await client.get(`/dev/users/${userId}/usage`)).data;
    },
  };
}
