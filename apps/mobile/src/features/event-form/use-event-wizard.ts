import { yupResolver } from '@hookform/resolvers/yup';
import { suggestStart } from '@potluck/domain/event-start-suggestion';
import { convertToLocalDateTime } from '@potluck/domain/event-time';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useForm, type Resolver } from 'react-hook-form';
import { generateId } from '../../device/generate-id';
import { hasErrorCode } from '../../sync/api-errors';
import { USER_MESSAGE_ERROR_TYPE } from '../../ui/forms/field-error-message';
import { getErrorMessage } from '../session/errors/error-messages';
import { useDraftStorage } from '../session/writes/use-draft-storage';
import type { EventDraft } from './event-draft';
import { eventFormSchema, type EventFormContext, type EventFormValues } from './event-form-schema';
import { pickChangedFields } from './event-form-values';
import { STEP_INDEXES, WIZARD_STEPS } from './steps/wizard-steps';

export type SaveAttempt = Pick<EventDraft, 'localId' | 'wasSubmitted'>;

export interface EventWizardOptions extends EventFormContext {
  draftName: string;
  initialValues: EventFormValues;
  initialStepIndex?: number;
  saveEvent(values: EventFormValues, attempt: SaveAttempt): Promise<unknown>;
  onSaved(localId: string, values: EventFormValues): void;
}

const resolver = yupResolver(eventFormSchema) as Resolver<EventFormValues, EventFormContext>;

/** The form, its current step and its draft, which is stored on every change. */
export function useEventWizard(options: EventWizardOptions, storedDraft: EventDraft | null) {
  const { draftName, initialValues, initialStepIndex = 0, currentStartsAt } = options;
  const { saveDraft, clearDraft } = useDraftStorage<EventDraft>(draftName);
  const [localId] = useState(() => storedDraft?.localId ?? generateId());
  const [stepIndex, setStepIndex] = useState(storedDraft?.stepIndex ?? initialStepIndex);
  const wasSubmittedRef = useRef(storedDraft?.wasSubmitted ?? false);
  const form = useForm({
    resolver,
    context: { currentStartsAt },
    mode: 'onChange',
    defaultValues: { ...initialValues, ...storedDraft?.values },
  });

  /** Resolves with whether there was anything to store. */
  async function storeDraft(overrides: Partial<EventDraft> = {}): Promise<boolean> {
    const values = pickChangedFields(form.getValues(), initialValues);
    if (Object.keys(values).length === 0) {
      await clearDraft();
      return false;
    }
    // A wall-clock time must not move when the device changes its zone.
    if (values.localStart) values.timeZone = form.getValues('timeZone');
    const savedAt = new Date().toISOString();
    const wasSubmitted = wasSubmittedRef.current;
    await saveDraft({
      localId,
      values,
      stepIndex,
      savedAt,
      isOpen: true,
      wasSubmitted,
      ...overrides,
    });
    return true;
  }

  const handleChange = useEffectEvent(() => void storeDraft());
  useEffect(() => {
    handleChange();
    return form.subscribe({ formState: { values: true }, callback: () => handleChange() });
  }, [form, stepIndex]);

  /** Stops at the first earlier step that has an error. */
  async function openStep(targetIndex: number) {
    const { name, localStart, timeZone } = form.getValues();
    for (const [index, { fieldNames }] of WIZARD_STEPS.slice(0, targetIndex).entries()) {
      if (!(await form.trigger(fieldNames, { shouldFocus: true }))) return setStepIndex(index);
      if (index === STEP_INDEXES.location && !localStart && stepIndex < STEP_INDEXES.time) {
        form.setValue(
          'localStart',
          suggestStart(name, convertToLocalDateTime(new Date(), timeZone)),
          { shouldValidate: true },
        );
      }
    }
    setStepIndex(targetIndex);
  }

  async function saveValues(values: EventFormValues) {
    const wasSubmitted = wasSubmittedRef.current;
    wasSubmittedRef.current = true;
    try {
      await storeDraft();
      await options.saveEvent(values, { localId, wasSubmitted });
    } catch (error) {
      const fieldError = { type: USER_MESSAGE_ERROR_TYPE, message: getErrorMessage(error) };
      if (!hasErrorCode(error, 'START_NOT_IN_FUTURE')) return form.setError('root', fieldError);
      form.setError('localStart', fieldError);
      return setStepIndex(STEP_INDEXES.time);
    }
    await clearDraft();
    options.onSaved(localId, values);
  }

  function submitForm() {
    return form.handleSubmit(saveValues, () => openStep(STEP_INDEXES.review))();
  }

  return { form, stepIndex, openStep, submitForm, storeDraft };
}
