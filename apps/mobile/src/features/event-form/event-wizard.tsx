import { listScheduleDifferences } from '@potluck/domain/schedule-change';
import { SPACING } from '@potluck/theme/tokens';
import type { Href } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/controls/button';
import { IconButton } from '../../ui/controls/icon-button';
import { Banner } from '../../ui/feedback/banner';
import { FieldError } from '../../ui/forms/field';
import { FormScreen } from '../../ui/forms/form-screen';
import { Screen } from '../../ui/layout/screen';
import { ScreenHeader } from '../../ui/layout/screen-header';
import { navigateBack } from '../../ui/navigate-back';
import { DISCARD_CHANGES_CONFIRMATION } from '../../ui/overlay/sheet';
import { useConfirm } from '../../ui/overlay/use-confirm';
import { useToast } from '../../ui/overlay/use-toast';
import { Text } from '../../ui/text';
import { useHardwareBack } from '../../ui/use-hardware-back';
import { useDraftStorage } from '../session/writes/use-draft-storage';
import type { EventDraft } from './event-draft';
import type { EventFormValues } from './event-form-schema';
import { buildSchedule } from './event-form-values';
import { DetailsStep } from './steps/details-step';
import { LocationStep } from './steps/location-step';
import { ReviewStep } from './steps/review-step';
import { StepIndicator } from './steps/step-indicator';
import { TimeStep } from './steps/time-step';
import { STEP_INDEXES, WIZARD_STEPS } from './steps/wizard-steps';
import { useEventForm } from './use-event-form';
import { useEventWizard, type EventWizardOptions } from './use-event-wizard';

interface EventWizardProps extends EventWizardOptions {
  title: string;
  exitHref: Href;
  /** An existing event can be saved from every step. */
  isEditing?: boolean;
  reviewOptions?: ReactNode;
}

export function EventWizard(props: EventWizardProps) {
  const { loadDraft, clearDraft } = useDraftStorage<EventDraft>(props.draftName);
  const [storedDraft, setStoredDraft] = useState<EventDraft | null>();
  const requestConfirmation = useConfirm();
  useEffect(() => void loadDraft().then(setStoredDraft), [loadDraft]);

  async function discardDraft() {
    if (!(await requestConfirmation(DISCARD_CHANGES_CONFIRMATION))) return;
    await clearDraft();
    setStoredDraft(null);
  }

  if (storedDraft === undefined) return <Screen />;
  return (
    <WizardForm
      key={storedDraft?.localId}
      {...props}
      storedDraft={storedDraft}
      onDiscard={discardDraft}
    />
  );
}

function WizardForm(
  props: EventWizardProps & { storedDraft: EventDraft | null; onDiscard: () => void },
) {
  const { title, exitHref, isEditing, initialValues, reviewOptions, storedDraft, onDiscard } =
    props;
  const { form, stepIndex, openStep, submitForm, storeDraft } = useEventWizard(props, storedDraft);
  const { errors, isSubmitting } = form.formState;
  const showToast = useToast();
  const isReview = stepIndex === STEP_INDEXES.review;
  const canSave = isReview || isEditing;

  async function closeWizard() {
    if (await storeDraft({ isOpen: false })) showToast('Kept as a draft');
    navigateBack(exitHref);
  }
  const openNextStep = () => openStep(stepIndex + 1);
  const handleBack = () => (stepIndex === 0 ? closeWizard() : openStep(stepIndex - 1));

  useHardwareBack(handleBack);

  const header = (
    <ScreenHeader
      title={title}
      subtitle={`Step ${stepIndex + 1} of ${WIZARD_STEPS.length}`}
      onBack={handleBack}
      actions={<IconButton icon={X} label="Close" onPress={closeWizard} />}
    />
  );
  const footer = (
    <>
      <FieldError message={errors.root?.message} />
      {isEditing && <NotificationHint initialValues={initialValues} />}
      <View style={styles.buttons}>
        {isEditing && !isReview && (
          <Button label="Next" variant="secondary" onPress={openNextStep} style={styles.button} />
        )}
        <Button
          label={canSave ? 'Save' : 'Next'}
          isLoading={isSubmitting}
          onPress={canSave ? submitForm : openNextStep}
          style={styles.button}
        />
      </View>
    </>
  );

  return (
    <FormProvider {...form}>
      <FormScreen header={header} footer={footer}>
        <StepIndicator stepIndex={stepIndex} onSelect={openStep} />
        {storedDraft?.stepIndex === stepIndex && (
          <Banner
            tone="neutral"
            message="Picked up where you left off"
            action={{ label: 'Start over', onPress: onDiscard }}
          />
        )}
        <Text variant="display" headingLevel={2} aria-live="polite">
          {WIZARD_STEPS[stepIndex]?.title}
        </Text>
        {stepIndex === STEP_INDEXES.details && <DetailsStep onSubmit={openNextStep} />}
        {stepIndex === STEP_INDEXES.location && <LocationStep onSubmit={openNextStep} />}
        {stepIndex === STEP_INDEXES.time && <TimeStep onSubmit={openNextStep} />}
        {isReview && reviewOptions}
        {isReview && <ReviewStep onEditStep={openStep} />}
      </FormScreen>
    </FormProvider>
  );
}

function NotificationHint({ initialValues }: { initialValues: EventFormValues }) {
  const [previous, current] = [initialValues, useEventForm().values].map(buildSchedule);
  const differences = previous && current ? listScheduleDifferences(previous, current) : [];
  if (differences.length === 0) return null;
  return (
    <Text variant="caption" color="textMuted" align="center">
      Guests will be told about the new {differences.map(({ field }) => field).join(' and ')}.
    </Text>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: SPACING.sm },
  button: { flex: 1 },
});
