/** The two base64url parts of a verification link's fragment. */
export interface SignedStatement {
  statement: string;
  signature: string;
}

const LINK_PATTERN = /^https?:\/\/[^\s?#]+\/verify(?:\?[^\s#]*)?#(.*)$/;
const FRAGMENT_PATTERN = /^([\w-]+)=*\.([\w-]+)=*$/;

export function parseLinkFragment(fragment: string): SignedStatement | null {
  const [, statement, signature] = FRAGMENT_PATTERN.exec(fragment) ?? [];
  if (!statement || !signature) return null;
  // No base64 string has a length of 4n + 1.
  if (statement.length % 4 === 1 || signature.length % 4 === 1) return null;
  return { statement, signature };
}

export function formatLinkFragment({ statement, signature }: SignedStatement): string {
  return `${statement}.${signature}`;
}

/** Discards the link's address: only the signature shows who made a seal, and a report can outlive a domain. */
export function parseVerificationLink(text: string): SignedStatement | null {
  const [, fragment = ''] = LINK_PATTERN.exec(text.trim()) ?? [];
  return parseLinkFragment(fragment);
}
