import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import * as api from '@/api/generated/sdk.gen';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { getErrorText, getFailureReason } from '@/inspection/AppError';
import type { Passkey } from '@/inspection/types';
import { playHaptic } from '@/services/haptics';
import { toast } from '@/services/toast';

const PASSKEYS_QUERY_KEY = ['passkeys'];

/** Asks the server, because passkeys can be neither added nor removed offline. */
export function usePasskeys() {
  const { client } = useWorkspace();
  return useQuery({ queryKey: PASSKEYS_QUERY_KEY, queryFn: async () => (await api.listPasskeys({ client })).data });
}

function showFailure(error: unknown): void {
  playHaptic('error');
  toast.error(getErrorText(error));
}

/** A cancellation succeeds with null and shows nothing. */
export function usePasskeyCreation() {
  const { t } = useTranslation();
  const { client, services } = useWorkspace();
  const queryClient = useQueryClient();

  return useMutation({
    async mutationFn() {
      const { data: options } = await api.startPasskeyRegistration({ client });
      const attestation = await services.passkeys.createCredential(options);
      return attestation && (await api.addPasskey({ client, body: attestation })).data;
    },
    async onSuccess(passkey) {
      if (!passkey) return;
      playHaptic('success');
      toast.success(t('account.passkeys.added'));
      await queryClient.invalidateQueries({ queryKey: PASSKEYS_QUERY_KEY });
    },
    onError: showFailure,
  });
}

export function usePasskeyRemoval() {
  const { t } = useTranslation();
  const { client } = useWorkspace();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: ({ id }: Passkey) =>
      api.deletePasskey({ client, path: { passkeyId: id } }).catch((error: unknown) => {
        // Another phone removed it first.
        if (getFailureReason(error) !== 'not_found') throw error;
      }),
    async onSuccess() {
      toast.success(t('account.passkeys.removed'));
      await queryClient.invalidateQueries({ queryKey: PASSKEYS_QUERY_KEY });
    },
    onError: showFailure,
  });
}
