import { useState } from 'react';

import { Band } from '@/components/CameraControls';
import type { Condition } from '@/inspection/types';

import { ConditionPicker } from './ConditionPicker';

interface ConditionBandProps {
  condition: Condition | null;
  onSave(condition: Condition | null): Promise<unknown>;
}

/** Shows a choice at once, because its write may queue behind the photo that was just taken. */
export function ConditionBand({ condition, onSave }: ConditionBandProps) {
  const [unsavedChoice, setUnsavedChoice] = useState<{ condition: Condition | null } | null>(null);

  async function saveCondition(chosenCondition: Condition | null) {
    const choice = { condition: chosenCondition };
    setUnsavedChoice(choice);
    await onSave(chosenCondition);
    setUnsavedChoice((latestChoice) => (latestChoice === choice ? null : latestChoice));
  }

  return (
    <Band>
      <ConditionPicker
        variant="chips"
        value={unsavedChoice ? unsavedChoice.condition : condition}
        onChange={saveCondition}
      />
    </Band>
  );
}
