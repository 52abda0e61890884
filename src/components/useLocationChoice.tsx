import { useRef, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { useWorkspace } from '@/contexts/WorkspaceContext';
import { readAccountValue } from '@/db/accountValues';

import { LocationQuestion, type LocationAnswer } from './LocationQuestion';

interface LocationChoice {
  /** Follows the account's default or asks. A denied system permission gives false. */
  chooseLocation(): Promise<LocationAnswer>;
  /** The caller must render it. */
  sheet: ReactNode;
}

export function useLocationChoice(): LocationChoice {
  const { database, services } = useWorkspace();
  const [isOpen, setIsOpen] = useState(false);
  const questionRef = useRef<{ answer?: LocationAnswer; resolve(answer: LocationAnswer): void }>(null);

  function askQuestion(): Promise<LocationAnswer> {
    Keyboard.dismiss();
    setIsOpen(true);
    return new Promise((resolve) => {
      questionRef.current = { resolve };
    });
  }

  function recordAnswer(answer: LocationAnswer) {
    if (questionRef.current) questionRef.current.answer ??= answer;
    setIsOpen(false);
  }

  // iOS cannot present the permission prompt while the sheet is dismissing.
  function deliverAnswer() {
    questionRef.current?.resolve(questionRef.current.answer ?? null);
    questionRef.current = null;
  }

  async function chooseLocation(): Promise<LocationAnswer> {
    const user = await database.read((sql) => readAccountValue(sql, 'user'));
    const locationDefault = user?.locationDefault ?? 'ask';
    const answer = locationDefault === 'ask' ? await askQuestion() : locationDefault === 'on';
    return answer && services.location.requestPermission().catch(() => false);
  }

  return {
    chooseLocation,
    sheet: <LocationQuestion isOpen={isOpen} onAnswer={recordAnswer} onClosed={deliverAnswer} />,
  };
}
