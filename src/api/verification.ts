import { getFailureReason } from '@/inspection/AppError';
import { evaluateLink, evaluateReport, type VerificationOutcome } from '@/inspection/verdict';
import type { SignedStatement } from '@/inspection/verificationLink';

import type { Client } from './generated/client';
import { getReportRecord, verifySeal } from './generated/sdk.gen';
import type { SealVerification } from './generated/types.gen';

async function findReportRecord(client: Client, sha256: string): Promise<SealVerification | null> {
  try {
    return (await getReportRecord({ client, path: { sha256 } })).data;
  } catch (error) {
    if (getFailureReason(error) === 'not_found') return null;
    throw error;
  }
}

export async function checkLink(client: Client, link: SignedStatement): Promise<VerificationOutcome> {
  return evaluateLink((await verifySeal({ client, body: link })).data);
}

/** If `link` is given, it must be genuine and the PDF must belong to its seal. */
export async function checkReport(
  client: Client,
  pdfSha256: string,
  link: SignedStatement | null,
): Promise<VerificationOutcome> {
  const linkOutcome = link && (await checkLink(client, link));
  if (linkOutcome && linkOutcome.verdict !== 'genuineLink') return linkOutcome;
  return evaluateReport(await findReportRecord(client, pdfSha256), linkOutcome?.seal ?? null);
}
