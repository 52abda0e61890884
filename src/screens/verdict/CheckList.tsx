import { useTranslation } from 'react-i18next';

import { Icon, type IconName } from '@/components/Icon';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import type { ColorToken } from '@/theme';

import type { Verdict } from './useVerdict';

const SUBJECTS = ['seal', 'report', 'photos'] as const;

type CheckState = 'passed' | 'failed' | 'unchecked';

/** A subject that is not listed is unchecked. Only the evidence archive can confirm `photos`. */
const CHECKS_BY_VERDICT: Partial<Record<Verdict, Partial<Record<(typeof SUBJECTS)[number], CheckState>>>> = {
  genuineLink: { seal: 'passed' },
  validReport: { seal: 'passed', report: 'passed' },
  otherSeal: { report: 'failed' },
  unknownReport: { report: 'failed' },
  revokedKey: { seal: 'failed' },
  invalidSeal: { seal: 'failed' },
  notACode: {},
};

const STATE_ICONS: Record<CheckState, { name: IconName; color: ColorToken }> = {
  passed: { name: 'checkmark', color: 'textPrimary' },
  failed: { name: 'close', color: 'error' },
  unchecked: { name: 'remove', color: 'textSecondary' },
};

export function CheckList({ verdict }: { verdict: Verdict }) {
  const { t } = useTranslation();
  const checks = CHECKS_BY_VERDICT[verdict];
  if (!checks) return null;

  return (
    <ListGroup title={t('verify.checks.title')}>
      {SUBJECTS.map((subject) => {
        const state = checks[subject] ?? 'unchecked';
        return (
          <ListRow
            key={subject}
            leading={<Icon {...STATE_ICONS[state]} size={20} />}
            title={t(`verify.checks.subjects.${subject}`)}
            titleVariant="callout"
            value={t(`verify.checks.states.${state}`)}
          />
        );
      })}
    </ListGroup>
  );
}
