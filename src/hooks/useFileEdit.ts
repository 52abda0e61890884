import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { refreshDatabaseQueries } from '@/contexts/queryClient';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { getErrorText } from '@/inspection/AppError';
import type { InspectionFile } from '@/inspection/types';
import { toast } from '@/services/toast';
import type { Edits } from '@/sync/edits';

/** Resolves to whether the edit was saved. By then, the focused screen shows it. */
export type RunEdit = (edit: (edits: Edits) => Promise<unknown>) => Promise<boolean>;

/** Runs an edit and shows its failure. For an edit of a file's content, use `useFileEdit`. */
export function useEdit(): RunEdit {
  const { edits } = useWorkspace();
  const queryClient = useQueryClient();
  return async (edit) => {
    try {
      await edit(edits);
    } catch (error) {
      toast.error(getErrorText(error));
      return false;
    }
    await refreshDatabaseQueries(queryClient);
    return true;
  };
}

/** Returns a function that asks before a change of content removes the file's acknowledgements. */
export function useContentChangeConfirmation(file: InspectionFile): () => Promise<boolean> {
  const { services } = useWorkspace();
  const { t } = useTranslation();
  const count = file.acknowledgements.length;
  return async () =>
    count === 0 ||
    services.presentation.confirm({
      title: t('errors.acknowledgedEdit.title', { count }),
      message: t('errors.acknowledgedEdit.message', { count }),
      confirmLabel: t('errors.acknowledgedEdit.confirm'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
}

export function useFileEdit(file: InspectionFile): RunEdit {
  const runEdit = useEdit();
  const confirmContentChange = useContentChangeConfirmation(file);
  return async (edit) => (await confirmContentChange()) && runEdit(edit);
}
