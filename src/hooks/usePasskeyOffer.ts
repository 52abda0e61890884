import { useEffect } from 'react';

import { useWorkspace } from '@/contexts/WorkspaceContext';
import { readAccountValue, writeAccountValue } from '@/db/accountValues';

import { useDatabaseQuery } from './useDatabaseQuery';

/** Attaches the account's one offer of a passkey to `fileId`, unless an earlier seal has it. */
export function usePasskeyOfferScheduling(fileId: string): void {
  const { database, services } = useWorkspace();
  useEffect(() => {
    if (!services.passkeys.isSupported()) return;
    database
      .write(async (sql) => {
        if (await readAccountValue(sql, 'passkeyOffer')) return;
        await writeAccountValue(sql, 'passkeyOffer', { fileId, isAnswered: false });
      })
      .catch(services.crashReporter.reportError);
  }, [database, services, fileId]);
}

export function usePasskeyOffer(fileId: string) {
  const { database, services } = useWorkspace();
  const { data: offer } = useDatabaseQuery(['passkeyOffer'], (sql) => readAccountValue(sql, 'passkeyOffer'));
  return {
    isOpen: offer?.fileId === fileId && !offer.isAnswered,
    closeOffer: () =>
      database
        .write((sql) => writeAccountValue(sql, 'passkeyOffer', { fileId, isAnswered: true }))
        .catch(services.crashReporter.reportError),
  };
}
