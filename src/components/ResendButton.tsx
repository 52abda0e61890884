import dayjs from 'dayjs';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Button } from './Button';

interface ResendButtonProps {
  /** In milliseconds since the epoch. */
  resendTime: number;
  isLoading: boolean;
  onPress(): void;
}

/** Counts down to `resendTime`, by the clock, because timers pause while the user is in their mail app. */
export function ResendButton({ resendTime, isLoading, onPress }: ResendButtonProps) {
  const { t } = useTranslation();
  const [currentTime, setCurrentTime] = useState(Date.now);
  const remainingSeconds = Math.ceil((resendTime - currentTime) / 1000);
  const isWaiting = remainingSeconds > 0;

  useEffect(() => {
    if (!isWaiting) return;
    const timer = setInterval(() => setCurrentTime(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [isWaiting]);

  if (!isWaiting) {
    return <Button variant="text" label={t('signIn.code.resend')} isLoading={isLoading} onPress={onPress} />;
  }
  return (
    <AppText variant="callout" color="textSecondary" style={styles.countdown}>
      {t('signIn.code.resendCountdown', { time: dayjs().minute(0).second(remainingSeconds).format('m:ss') })}
    </AppText>
  );
}

const styles = StyleSheet.create({
  countdown: { fontVariant: ['tabular-nums'] },
});
