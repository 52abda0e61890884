import type { Databases } from '@/services/types';

import type { TestPhone } from './testPhone';

const PENDING_PROMISE = new Promise<never>(() => undefined);

/** Kills one run of the app at a chosen await: from then on, none of its calls to the device starts or returns. */
export class CrashSwitch {
  hasCrashed = false;
  readonly crash: Promise<void>;
  private remainingAwaitCount = Infinity;
  private resolveCrash = () => {};

  constructor() {
    this.crash = new Promise((resolve) => (this.resolveCrash = resolve));
  }

  crashAfter(awaitCount: number): void {
    this.remainingAwaitCount = awaitCount;
  }

  crashNow(): void {
    this.hasCrashed = true;
    this.resolveCrash();
  }

  wrapServices(services: ReturnType<TestPhone['createServices']>): typeof services {
    const databases: Databases = {
      delete: (name) => this.runCall(() => services.databases.delete(name)),
      open: async (name) => this.wrapMethods(await this.runCall(() => services.databases.open(name))),
    };
    const { computeSha256, createUuid } = services.crypto;
    return {
      ...services,
      databases,
      crypto: { createUuid, computeSha256: (bytes) => this.runCall(() => computeSha256(bytes)) },
      fileStorage: this.wrapMethods(services.fileStorage),
      fileTransfer: this.wrapMethods(services.fileTransfer),
      sessionStore: this.wrapMethods(services.sessionStore),
    };
  }

  private wrapMethods<T extends object>(service: T): T {
    return new Proxy(service, {
      get: (target, name) => {
        const method: unknown = Reflect.get(target, name);
        if (typeof method !== 'function') return method;
        return (...parameters: unknown[]) => this.runCall(() => method.apply(target, parameters));
      },
    });
  }

  /** A crash can come before a call takes effect, or after it has and before the app learns so. */
  private async runCall<T>(call: () => Promise<T>): Promise<T> {
    if (this.countAwaitAndCheckCrash()) return PENDING_PROMISE;
    try {
      return await call();
    } finally {
      if (this.countAwaitAndCheckCrash()) await PENDING_PROMISE;
    }
  }

  private countAwaitAndCheckCrash(): boolean {
    if (this.remainingAwaitCount-- <= 0) this.crashNow();
    return this.hasCrashed;
  }
}
