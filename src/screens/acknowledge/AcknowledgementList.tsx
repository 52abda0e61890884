import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconText } from '@/components/IconText';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { useOutdatedAcknowledgements } from '@/hooks/useOutdatedAcknowledgements';
import { MAX_ACKNOWLEDGEMENT_COUNT } from '@/inspection/limits';
import { getFileProgress, isEditable } from '@/inspection/status';
import type { InspectionFile } from '@/inspection/types';
import { navigateBack } from '@/services/navigation';
import { spacing } from '@/theme';

import { AcknowledgementCard } from './AcknowledgementCard';
import type { Signer } from './AcknowledgementFlow';

/** Points out the work that would remove an acknowledgement if it were done afterwards. */
function UnfinishedWorkNotice({ file }: { file: InspectionFile }) {
  const { t } = useTranslation();
  const { todoItemCount, failedPhotoCount } = getFileProgress(file);
  if (todoItemCount > 0) {
    const openChecklist = () => router.replace(`/files/${file.id}/checklist`);
    return (
      <Notice
        tone="warning"
        title={t('acknowledgement.list.todoTitle', { count: todoItemCount })}
        message={t('acknowledgement.list.todoMessage')}
        actions={[{ label: t('acknowledgement.list.openChecklist'), onPress: openChecklist }]}
      />
    );
  }
  if (failedPhotoCount === 0) return null;
  return (
    <Notice
      tone="warning"
      title={t('acknowledgement.list.failedTitle', { count: failedPhotoCount })}
      message={t('acknowledgement.list.failedMessage')}
      actions={[{ label: t('acknowledgement.list.showPhotos'), onPress: navigateBack }]}
    />
  );
}

function Introduction() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="create-outline"
      title={t('acknowledgement.list.emptyTitle')}
      message={t('acknowledgement.list.emptyMessage')}
    >
      <View style={styles.steps}>
        <IconText icon="eye-outline" text={t('acknowledgement.list.steps.review')} />
        <IconText icon="create-outline" text={t('acknowledgement.list.steps.sign')} />
        <IconText icon="lock-closed-outline" text={t('acknowledgement.list.steps.seal')} />
      </View>
    </EmptyState>
  );
}

export function AcknowledgementList({ file, onStart }: { file: InspectionFile; onStart(signer: Signer): void }) {
  const { t } = useTranslation();
  const outdatedIds = useOutdatedAcknowledgements(file).map(({ id }) => id);
  const isOpen = isEditable(file);
  const isEmpty = file.acknowledgements.length === 0;
  // With an answer to the current content, the main action is to finish, and no longer to add one.
  const isAnswered = isOpen && file.acknowledgements.length > outdatedIds.length;

  function renderStartActions() {
    if (!isOpen) return null;
    if (file.acknowledgements.length >= MAX_ACKNOWLEDGEMENT_COUNT) {
      return <Notice tone="info" title={t('acknowledgement.list.limit', { maxCount: MAX_ACKNOWLEDGEMENT_COUNT })} />;
    }
    return (
      <>
        <Button variant="text" label={t('acknowledgement.list.fillIn')} onPress={() => onStart('owner')} />
        <Button
          variant={isAnswered ? 'secondary' : 'primary'}
          icon="phone-portrait-outline"
          label={t('acknowledgement.list.handOver')}
          onPress={() => onStart('otherParty')}
        />
      </>
    );
  }

  return (
    <Screen
      header={{ navigation: 'close', title: t('acknowledgement.title'), subtitle: file.title }}
      footer={isAnswered ? <Button label={t('common.done')} onPress={navigateBack} /> : renderStartActions()}
    >
      {isOpen && <UnfinishedWorkNotice file={file} />}
      {isEmpty && isOpen && <Introduction />}
      {isEmpty && !isOpen && (
        <EmptyState
          icon="lock-closed-outline"
          title={t('acknowledgement.list.noneSealedTitle')}
          message={t('acknowledgement.list.noneSealedMessage')}
          action={{ label: t('common.close'), onPress: navigateBack }}
        />
      )}
      {file.acknowledgements.map((acknowledgement) => (
        <AcknowledgementCard
          key={acknowledgement.id}
          file={file}
          acknowledgement={acknowledgement}
          isOutdated={outdatedIds.includes(acknowledgement.id)}
        />
      ))}
      {!isEmpty && (
        <AppText variant="footnote" color="textSecondary">
          {t(isOpen ? 'acknowledgement.list.editWarning' : 'acknowledgement.list.identityNote')}
        </AppText>
      )}
      {isAnswered && renderStartActions()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  steps: { alignSelf: 'stretch', gap: spacing.md },
});
