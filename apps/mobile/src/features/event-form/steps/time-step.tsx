import { addLocalMinutes, convertToInstant, isLocalDateTime } from '@potluck/domain/event-time';
import { formatViewerTime } from '@potluck/domain/event-time-format';
import { SPACING } from '@potluck/theme/tokens';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../ui/controls/button';
import { getFieldErrorMessage } from '../../../ui/forms/field-error-message';
import type { EventFormValues } from '../event-form-schema';
import { buildSchedule, shiftEnd } from '../event-form-values';
import { DateTimeField } from '../fields/date-time-field';
import { DayPicker } from '../fields/day-picker';
import { TimeZoneField } from '../fields/time-zone-field';
import { useEventForm } from '../use-event-form';

const SUGGESTED_DURATION_MINUTES = 180;
const TIME_FIELD_NAMES = ['localStart', 'localEnd', 'timeZone'] as const;

export function TimeStep({ onSubmit }: { onSubmit: () => void }) {
  const { form, values } = useEventForm();
  const { errors } = useFormState({ control: form.control });
  // A browser's input passes through incomplete values, which must not reset the duration.
  const [lastValidStart, setLastValidStart] = useState(values.localStart);
  const schedule = buildSchedule(values);
  const hasEnd = values.localEnd !== null;

  function setTimes(changes: Partial<EventFormValues>) {
    for (const fieldName of TIME_FIELD_NAMES) {
      if (changes[fieldName] !== undefined) form.setValue(fieldName, changes[fieldName]);
    }
    void form.trigger(TIME_FIELD_NAMES);
  }

  function setStart(localStart: string) {
    setTimes({
      localStart,
      localEnd: shiftEnd({ ...values, localStart: lastValidStart }, localStart),
    });
    if (convertToInstant(localStart, values.timeZone)) setLastValidStart(localStart);
  }

  function toggleEnd() {
    const suggestedEnd = isLocalDateTime(values.localStart)
      ? addLocalMinutes(values.localStart, SUGGESTED_DURATION_MINUTES)
      : '';
    setTimes({ localEnd: hasEnd ? null : suggestedEnd });
  }

  return (
    <>
      <DayPicker value={lastValidStart} timeZone={values.timeZone} onChange={setStart} />
      <View style={styles.times}>
        <DateTimeField
          label="Start"
          value={values.localStart}
          error={getFieldErrorMessage(errors.localStart)}
          onChange={setStart}
          onSubmit={onSubmit}
        />
        {values.localEnd !== null && (
          <DateTimeField
            label="End"
            value={values.localEnd}
            error={getFieldErrorMessage(errors.localEnd)}
            onChange={(localEnd) => setTimes({ localEnd })}
            onSubmit={onSubmit}
          />
        )}
        <Button
          label={hasEnd ? 'Remove end time' : 'Add end time'}
          icon={hasEnd ? Minus : Plus}
          variant="tonal"
          size="small"
          onPress={toggleEnd}
          style={styles.endButton}
        />
      </View>
      <TimeZoneField
        value={values.timeZone}
        hint={(schedule && formatViewerTime(schedule)) ?? undefined}
        error={getFieldErrorMessage(errors.timeZone, {
          errorMessages: { timeZone: 'Choose a time zone' },
        })}
        onChange={(timeZone) => setTimes({ timeZone })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  times: { gap: SPACING.md },
  endButton: { alignSelf: 'flex-start' },
});
