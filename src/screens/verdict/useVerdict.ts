import { skipToken, useQuery } from '@tanstack/react-query';

import type { PublicSeal } from '@/api/generated/types.gen';
import { checkLink, checkReport } from '@/api/verification';
import { getPickedPdfSha256 } from '@/hooks/usePdfPicker';
import { useSession } from '@/hooks/useSession';
import { getFailureReason } from '@/inspection/AppError';
import type { SealVerdict } from '@/inspection/verdict';
import { parseLinkFragment } from '@/inspection/verificationLink';

export type Verdict = SealVerdict | 'notACode' | 'noInput' | 'offline' | 'serverError';

export interface VerdictInput {
  /** The part of a verification link after `#`. */
  fragment?: string;
  pdfId?: string;
  /** The scanner passes neither `fragment` nor `pdfId` for a code that is not a verification link. */
  isFromScanner: boolean;
}

interface VerdictState {
  /** Null while the check runs. */
  verdict: Verdict | null;
  seal?: PublicSeal | null;
  checkedAtMs: number;
  retry(): Promise<unknown>;
}

export function useVerdict({ fragment, pdfId, isFromScanner }: VerdictInput): VerdictState {
  const { publicClient } = useSession();
  const link = fragment ? parseLinkFragment(fragment) : null;
  const pdfSha256 = pdfId && getPickedPdfSha256(pdfId);

  function selectCheck() {
    if (pdfSha256) return () => checkReport(publicClient, pdfSha256, link);
    return link ? () => checkLink(publicClient, link) : skipToken;
  }

  // A key can be revoked and a file deleted at any time, so no outcome is cached.
  const query = useQuery({
    queryKey: ['verification', link, pdfId],
    queryFn: selectCheck(),
    gcTime: 0,
    refetchOnReconnect: false,
  });

  function getOutcome(): Pick<VerdictState, 'verdict' | 'seal'> {
    if (!link && !pdfSha256) return { verdict: fragment || isFromScanner ? 'notACode' : 'noInput' };
    if (query.isPending || query.isFetching) return { verdict: null };
    if (query.isError) return { verdict: getFailureReason(query.error) === 'offline' ? 'offline' : 'serverError' };
    return query.data;
  }

  return { ...getOutcome(), checkedAtMs: query.dataUpdatedAt, retry: query.refetch };
}
