import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button, type ButtonProps } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Mascot } from '@/components/Mascot';
import type { MascotPose } from '@/components/mascotArtwork';
import { ProgressBar } from '@/components/ProgressBar';
import { Screen } from '@/components/Screen';
import { Column, Row } from '@/components/Stack';
import { spacing } from '@/theme/tokens';
import { useAndroidBack } from '@/utils/useAndroidBack';
import { useIsShortScreen } from '@/utils/useIsShortScreen';

interface OnboardingStepProps {
  progress: number;
  pose: MascotPose;
  title: string;
  message: string;
  action: ButtonProps;
  onBack?: () => void;
  onSkip?: () => void;
  children: ReactNode;
}

/** The frame of one question: progress, mascot, text, answer and a fixed bottom button. */
export function OnboardingStep(props: OnboardingStepProps): ReactElement {
  const { t } = useTranslation();
  const { onBack, onSkip } = props;
  useAndroidBack(onBack);
  const header = (
    <Row gap="sm" style={[styles.header, onBack && styles.headerWithBack]}>
      {onBack && <IconButton icon="arrow-back" label={t('common.back')} onPress={onBack} />}
      <Column isFlexible>
        <ProgressBar label={t('common.progress')} progress={props.progress} height={14} />
      </Column>
    </Row>
  );
  const footer = (
    <>
      <Button {...props.action} />
      {onSkip && <Button variant="plain" label={t('onboarding.skip')} onPress={onSkip} />}
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <Column gap="sm" align="center" style={styles.introduction}>
        <Mascot pose={props.pose} size={useIsShortScreen() ? 72 : 140} />
        <AppText role="heading" variant="title" isCentered>
          {props.title}
        </AppText>
        <AppText tone="secondary" isCentered>
          {props.message}
        </AppText>
      </Column>
      {props.children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 56, paddingHorizontal: spacing.lg },
  headerWithBack: { paddingLeft: spacing.sm },
  introduction: { marginBottom: spacing.sm },
});
