import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/ServicesContext';
import { toast } from '@/services/toast';

// Any link can set a route's params. With the hash among them, the code on a forged report could name the genuine
// report's hash and get the green check. A route therefore carries only a random `pdfId`.
const sha256ByPdfId = new Map<string, string>();

export function getPickedPdfSha256(pdfId: string): string | undefined {
  return sha256ByPdfId.get(pdfId);
}

/** Lets the user pick a PDF, hashes it on the phone, and passes its `pdfId` to `onPicked`. */
export function usePdfPicker(onPicked: (pdfId: string) => void) {
  const { crypto, sharing } = useServices();
  const { t } = useTranslation();

  const { mutateAsync, isPending } = useMutation({
    async mutationFn() {
      const bytes = await sharing.pickPdf();
      return bytes && crypto.computeSha256(bytes);
    },
  });

  async function pickPdf(): Promise<void> {
    const sha256 = await mutateAsync().catch(() => void toast.error(t('verify.pdfUnreadable')));
    if (!sha256) return;
    const pdfId = crypto.createUuid();
    sha256ByPdfId.set(pdfId, sha256);
    onPicked(pdfId);
  }

  return { pickPdf, isPicking: isPending };
}
