import type { PublicSeal, SealVerification } from '@/api/generated/types.gen';

export type SealVerdict = 'genuineLink' | 'validReport' | 'otherSeal' | 'unknownReport' | 'revokedKey' | 'invalidSeal';

export interface VerificationOutcome {
  verdict: SealVerdict;
  seal: PublicSeal | null;
}

export function evaluateLink({ result, seal }: SealVerification): VerificationOutcome {
  if (result === 'valid') return { verdict: 'genuineLink', seal };
  if (result === 'revoked_key') return { verdict: 'revokedKey', seal };
  return { verdict: 'invalidSeal', seal: null };
}

/** `record` is null if the server knows no such PDF. `linkedSeal` is the seal of a code that was scanned first. */
export function evaluateReport(record: SealVerification | null, linkedSeal: PublicSeal | null): VerificationOutcome {
  if (!record?.seal) return { verdict: 'unknownReport', seal: null };
  const { result, seal } = record;
  if (result !== 'valid') return { verdict: 'revokedKey', seal };
  if (linkedSeal && linkedSeal.sealId !== seal.sealId) return { verdict: 'otherSeal', seal };
  return { verdict: 'validReport', seal };
}
