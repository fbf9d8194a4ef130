import { calculateCompleteness, getNextSetupStep, getPreviousSetupStep } from '@rolelight/domain';
import type { SetupStep } from '@rolelight/domain';
import { useRef } from 'react';
import type { ReactElement } from 'react';
import type { FormHandle } from '../../components/forms/useDraftForm';
import { SectionEditor } from '../../components/profile/SectionEditor';
import { SECTIONS } from '../../components/profile/sections';
import { ImportProfileRow } from '../../components/resume/ImportProfileRow';
import { Card } from '../../components/ui/Card';
import { Screen } from '../../components/ui/Screen';
import { useHardwareBack } from '../../components/wizard/useHardwareBack';
import { WizardAccountLinks } from '../../components/wizard/WizardAccountLinks';
import { WizardFooter } from '../../components/wizard/WizardFooter';
import { WizardProgress } from '../../components/wizard/WizardProgress';
import { useVideoDraftState } from '../../contexts/IntroVideoContext';
import { isUploadRunning } from '../../data/introVideo/draft';
import { useProfileEditor, useProfileFields } from '../../data/profile';

/** The step is the profile's `setupStep`, so the wizard resumes after a restart and on another phone. */
export function SetupScreen(): ReactElement {
  const editor = useProfileEditor();
  const profile = useProfileFields();
  const isUploading = useVideoDraftState(({ draft }) => draft !== null && isUploadRunning(draft));
  const formRef = useRef<FormHandle>(null);
  // The last step stays on screen while the navigator replaces a finished wizard with the tabs.
  const step = profile.setupStep ?? 'introVideo';
  const previousStep = getPreviousSetupStep(step);

  const openStep = (setupStep: SetupStep | null): void => void editor.saveBackgroundFields({ setupStep });
  const openNextStep = (): void => openStep(getNextSetupStep(step, profile));
  const openPreviousStep = previousStep && (() => openStep(previousStep));
  useHardwareBack(openPreviousStep);

  return (
    <Screen
      key={step}
      title={SECTIONS[step].question}
      headerTop={<WizardProgress step={step} completeness={calculateCompleteness(profile)} />}
      footer={
        <WizardFooter
          isLastStep={step === 'introVideo'}
          hasVideo={profile.introVideoId !== null || isUploading}
          onNext={SECTIONS[step].isForm ? () => formRef.current?.submit() : openNextStep}
          onBack={openPreviousStep}
        />
      }
    >
      {step === 'basics' && (
        <Card>
          <ImportProfileRow />
        </Card>
      )}
      <SectionEditor ref={formRef} section={step} profile={profile} onSaved={openNextStep} />
      {step === 'basics' && <WizardAccountLinks />}
    </Screen>
  );
}
