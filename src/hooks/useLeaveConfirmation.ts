import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import type { ConfirmationOptions } from '@/services/types';

/**
 * Asks before a button, a swipe or Android's back button closes a screen with unsaved input.
 * Returns the function that lets the screen close without the question, for use after saving.
 */
export function useLeaveConfirmation(hasUnsavedInput: boolean, question: ConfirmationOptions): () => void {
  const { presentation } = useServices();
  const navigation = useNavigation();
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (isLeavingAllowedRef.current || (await presentation.confirm(question))) navigation.dispatch(data.action);
  });

  return () => {
    isLeavingAllowedRef.current = true;
  };
}
