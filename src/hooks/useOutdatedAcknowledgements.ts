import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';
import { serializeContent } from '@/inspection/content';
import { isEditable } from '@/inspection/status';
import type { Acknowledgement, InspectionFile } from '@/inspection/types';
import { findOutdatedAcknowledgements } from '@/sync/contentHash';

/** Returns the acknowledgements that block sealing because another phone changed the file after they were given. */
export function useOutdatedAcknowledgements(file: InspectionFile): Acknowledgement[] {
  const { crypto } = useServices();
  const isEnabled = isEditable(file) && file.acknowledgements.length > 0;
  const { data: acknowledgements } = useQuery({
    queryKey: ['outdatedAcknowledgements', file.acknowledgements, isEnabled && serializeContent(file)],
    queryFn: () => findOutdatedAcknowledgements(crypto, file),
    enabled: isEnabled,
    staleTime: Infinity,
    gcTime: 0,
  });
  return acknowledgements ?? [];
}
