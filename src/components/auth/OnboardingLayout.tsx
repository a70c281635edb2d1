import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { spacing } from '../../config/layout';
import { useFinishOnboarding } from '../../hooks/auth/useFinishOnboarding';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { ProgressBar } from '../ui/ProgressBar';
import { ScrollScreen, Toolbar } from '../ui/Screen';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

const ONBOARDING_STEPS = ['profile', 'child'] as const;

interface OnboardingLayoutProps {
  step: (typeof ONBOARDING_STEPS)[number];
  illustration?: ReactNode;
  footer: ReactNode;
  onBack?: () => void;
  children: ReactNode;
}

export function OnboardingLayout(props: OnboardingLayoutProps) {
  const { step, illustration, footer, onBack, children } = props;
  const { t } = useTranslation();
  const finishOnboarding = useFinishOnboarding();
  const stepNumber = ONBOARDING_STEPS.indexOf(step) + 1;
  const stepCount = ONBOARDING_STEPS.length;
  const stepLabel = t('auth.onboarding.step', { stepNumber, stepCount });

  const header = (
    <Toolbar>
      <Row gap={spacing.gap}>
        {onBack && <IconButton icon="chevron-back" label={t('common.back')} onPress={onBack} />}
        <Column fills gap={6}>
          <Text variant="section" color="secondaryText" maxFontSizeMultiplier={1.4}>
            {stepLabel}
          </Text>
          <ProgressBar label={stepLabel} value={stepNumber} total={stepCount} />
        </Column>
        <Button variant="plain" label={t('auth.onboarding.skip')} onPress={finishOnboarding} />
      </Row>
    </Toolbar>
  );

  return (
    <ScrollScreen header={header} footer={footer}>
      <Column align="center" gap={6}>
        {illustration}
        <Text role="heading" variant="title" isCentered>
          {t(`auth.onboarding.${step}.title`)}
        </Text>
        <Text color="secondaryText" isCentered>
          {t(`auth.onboarding.${step}.message`)}
        </Text>
      </Column>
      {children}
    </ScrollScreen>
  );
}
