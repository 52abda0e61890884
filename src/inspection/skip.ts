import { z } from 'zod';

import { i18n } from '@/lang';

import { MAX_TEXT_LENGTHS } from './limits';
import { createOptionalTextSchema } from './text';

export const SKIP_REASONS = ['notPresent', 'noAccess', 'notSafe', 'noDamage', 'other'] as const;

/** Leaves room for the longest reason in any language. */
export const MAX_SKIP_DETAIL_LENGTH = MAX_TEXT_LENGTHS.skipReason - 50;

/** Turns a reason and its detail into the `skipReason` that the report prints. */
export const skipSchema = z
  .object({ reason: z.enum(SKIP_REASONS), detail: createOptionalTextSchema(MAX_SKIP_DETAIL_LENGTH) })
  .refine(({ reason, detail }) => reason !== 'other' || detail !== null, {
    path: ['detail'],
    error: 'capture.skipSheet.detailRequired',
  })
  .transform(({ reason, detail }) => {
    const reasonText = i18n.t(`capture.skipSheet.reasons.${reason}`);
    if (detail === null) return reasonText;
    return reason === 'other' ? detail : i18n.t('capture.skipSheet.reasonWithDetail', { reason: reasonText, detail });
  });
