import { router, useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';

import { formatLinkFragment, parseVerificationLink } from '@/inspection/verificationLink';

/**
 * Opens one verdict per scan. The camera reports a code for as long as it is in view, so the last code reopens its
 * verdict only through `showRepeatedResult`. Otherwise the verdict could not be closed.
 */
export function useCodeScan() {
  const isVerdictOpenRef = useRef(false);
  const lastTextRef = useRef<string | null>(null);
  const [repeatedText, setRepeatedText] = useState<string | null>(null);

  useFocusEffect(
    useCallback(() => {
      isVerdictOpenRef.current = false;
      return () => setRepeatedText(null);
    }, []),
  );

  function openVerdict(text: string) {
    if (isVerdictOpenRef.current) return;
    isVerdictOpenRef.current = true;
    lastTextRef.current = text;
    const link = parseVerificationLink(text);
    router.push(link ? `/verify?origin=scanner#${formatLinkFragment(link)}` : '/verify?origin=scanner');
  }

  function handleScan(text: string) {
    if (text !== lastTextRef.current) openVerdict(text);
    else if (!isVerdictOpenRef.current) setRepeatedText(text);
  }

  return { handleScan, showRepeatedResult: repeatedText === null ? null : () => openVerdict(repeatedText) };
}
