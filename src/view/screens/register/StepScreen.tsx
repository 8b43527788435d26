import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PageTitle, Screen, StepProgress } from '../../../design-system';
import { OfflineBanner } from '../../elements/OfflineBanner';
import { ScreenHeader } from '../../elements/ScreenHeader';
import { SECTIONS } from './applicationSchema';

const STEPS = [...SECTIONS, 'photos', 'review'] as const;

interface StepScreenProps {
  step: (typeof STEPS)[number];
  /** False when the step is opened on its own, to correct an application. */
  hasProgress: boolean;
  footer: ReactNode;
  children: ReactNode;
}

export function StepScreen({ step, hasProgress, footer, children }: StepScreenProps): ReactElement {
  const { t } = useTranslation();
  const progress = { step: STEPS.indexOf(step) + 1, stepCount: STEPS.length };
  const progressLabel = t('register.step', progress);
  const headerProps = hasProgress
    ? { title: t('register.title'), subtitle: progressLabel }
    : { title: t('register.review.title') };

  return (
    <Screen
      key={step}
      width="form"
      banner={<OfflineBanner />}
      header={<ScreenHeader {...headerProps} />}
      footer={footer}
    >
      {hasProgress && <StepProgress {...progress} label={progressLabel} />}
      <PageTitle
        title={t(`register.${step}.heading`)}
        description={t(`register.${step}.description`)}
      />
      {children}
    </Screen>
  );
}
