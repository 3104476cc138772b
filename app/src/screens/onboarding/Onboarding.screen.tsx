import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CheckboxRow } from '@/components/forms/CheckboxRow';
import { FieldError } from '@/components/forms/FieldError';
import { Headline } from '@/components/Headline';
import { useHardwareBack } from '@/components/hooks/useHardwareBack';
import { useRecordActions } from '@/components/hooks/useRecordActions';
import { MedicalNotice } from '@/components/profile/MedicalNotice';
import { PrivacyPromises } from '@/components/profile/PrivacyPromises';
import { ProfileFields, useProfileForm } from '@/components/profile/ProfileFields';
import { UnitsControl } from '@/components/profile/UnitsControl';
import { StepHeader } from '@/components/StepHeader';
import { Text } from '@/components/Text';
import { PageLayout } from '@/layouts/Page.layout';
import { toModuleFields } from '@/lib/profile/module-fields';
import { useModules } from '@/modules';
import { useAppNavigation } from '@/navigation/hooks';
import { useDevice } from '@/stores/device';
import { PROFILE_ID } from '@/stores/profile';

import { ModuleGrid } from './components/ModuleGrid';

const STEPS = [
  { title: 'A little about you', subtitle: 'You can change any of this later.' },
  { title: 'What would you like to track?', subtitle: 'Today shows only what you choose.' },
  { title: 'Before you start', subtitle: 'What Dayleaf is, and what it is not.' },
] as const;

export function OnboardingScreen() {
  const navigation = useAppNavigation();
  const { locale } = useDevice();
  const modules = useModules();
  const { saveRecord } = useRecordActions();
  const form = useProfileForm();
  const [stepIndex, setStepIndex] = useState(0);
  const [units, setUnits] = useState(() => locale.getDefaultUnits());
  const [enabledIds, setEnabledIds] = useState<string[]>(() =>
    modules.filter(({ isOffByDefault }) => !isOffByDefault).map(({ id }) => id),
  );
  const [hasAccepted, setHasAccepted] = useState(false);
  const [hasTriedToFinish, setHasTriedToFinish] = useState(false);
  const { title, subtitle } = STEPS[stepIndex] ?? STEPS[0];
  const isLastStep = stepIndex === STEPS.length - 1;
  const lacksModule = stepIndex === 1 && enabledIds.length === 0;

  useHardwareBack(stepIndex > 0 ? () => setStepIndex(stepIndex - 1) : null);

  const submitStep = form.handleSubmit((values) => {
    if (lacksModule) return;
    if (!isLastStep) return setStepIndex(stepIndex + 1);
    if (!hasAccepted) return setHasTriedToFinish(true);
    saveRecord('profile', PROFILE_ID, {
      ...values,
      units,
      ...toModuleFields(enabledIds),
      theme: 'system',
      disclaimer_accepted_at: new Date().toISOString(),
    });
  });

  return (
    <PageLayout
      // Each step starts scrolled to the top.
      key={stepIndex}
      header={
        <StepHeader
          stepIndex={stepIndex}
          stepCount={STEPS.length}
          backLabel={stepIndex === 0 ? 'Back to sign-in' : 'Back'}
          onBack={() =>
            stepIndex === 0 ? navigation.navigate('SignOut', {}) : setStepIndex(stepIndex - 1)
          }
        />
      }
      footer={
        <>
          {isLastStep && (
            <View className="px-1 pb-2">
              <CheckboxRow
                label="I understand that Dayleaf is not a medical device"
                isChecked={hasAccepted}
                onChange={setHasAccepted}
              />
              <FieldError
                message={hasTriedToFinish && !hasAccepted ? 'Tick the box to continue.' : null}
              />
            </View>
          )}
          <FieldError message={lacksModule ? 'Choose at least one.' : null} />
          <Button label={isLastStep ? 'Start using Dayleaf' : 'Continue'} onPress={submitStep} />
        </>
      }
    >
      <Headline title={title} subtitle={subtitle} />
      {stepIndex === 0 && (
        <Card className="gap-4">
          <ProfileFields form={form} />
          <View className="gap-1.5">
            <Text variant="caption" className="px-1 font-medium">
              Units
            </Text>
            <UnitsControl value={units} onChange={setUnits} />
          </View>
        </Card>
      )}
      {stepIndex === 1 && <ModuleGrid enabledIds={enabledIds} onChange={setEnabledIds} />}
      {isLastStep && (
        <>
          <MedicalNotice />
          <PrivacyPromises />
        </>
      )}
    </PageLayout>
  );
}
