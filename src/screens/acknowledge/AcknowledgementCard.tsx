import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { useServices } from '@/contexts/ServicesContext';
import { createStyles } from '@/hooks/createStyles';
import { useEdit } from '@/hooks/useFileEdit';
import { requiresSignature } from '@/inspection/acknowledgement';
import { isEditable } from '@/inspection/status';
import type { Acknowledgement, InspectionFile } from '@/inspection/types';
import { formatDeviceTime } from '@/lang/format';
import { radii } from '@/theme';

import { SignatureDrawing } from './SignatureDrawing';
import { StatementCard } from './StatementCard';

interface AcknowledgementCardProps {
  file: InspectionFile;
  acknowledgement: Acknowledgement;
  isOutdated: boolean;
}

export function AcknowledgementCard({ file, acknowledgement, isOutdated }: AcknowledgementCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { presentation } = useServices();
  const runEdit = useEdit();
  const { id, name, signatureSvgPath, recordedAt, photoCount } = acknowledgement;

  async function removeAcknowledgement() {
    const isConfirmed = await presentation.confirm({
      title: t('acknowledgement.remove.title'),
      message: t('acknowledgement.remove.message', { name }),
      confirmLabel: t('common.remove'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) await runEdit((edits) => edits.deleteAcknowledgement(file.id, id));
  }

  const removeButton = (
    <IconButton
      variant="plain"
      icon="trash-outline"
      label={t('acknowledgement.remove.label', { name })}
      onPress={removeAcknowledgement}
    />
  );
  return (
    <StatementCard statement={acknowledgement} action={isEditable(file) && removeButton}>
      {isOutdated && (
        <Notice
          tone="warning"
          title={t('acknowledgement.list.outdated')}
          message={t('acknowledgement.list.outdatedMessage')}
        />
      )}
      {!signatureSvgPath && requiresSignature(acknowledgement.outcome) && (
        <AppText variant="callout" color="textSecondary">
          {t('acknowledgement.list.noSignature')}
        </AppText>
      )}
      {!!signatureSvgPath && (
        <View
          accessible
          role="img"
          aria-label={t('acknowledgement.list.signatureOf', { name })}
          style={styles.signature}
        >
          <SignatureDrawing path={signatureSvgPath} />
        </View>
      )}
      <AppText variant="footnote" color="textSecondary">
        {t('acknowledgement.list.covers', { time: formatDeviceTime(recordedAt), count: photoCount })}
      </AppText>
    </StatementCard>
  );
}

const useStyles = createStyles(({ colors }) => ({
  signature: { height: 88, borderRadius: radii.photo, backgroundColor: colors.background },
}));
