import { yupResolver } from '@hookform/resolvers/yup';
import type { EventDetail, Participant } from '@potluck/contract/event-detail';
import { partySchema } from '@potluck/contract/rsvp';
import { ALLERGENS, DIETS } from '@potluck/domain/dietary-needs';
import { hasFood } from '@potluck/domain/item';
import { MAX_PEOPLE_PER_RSVP, MAX_TEXT_LENGTH } from '@potluck/domain/limits';
import type { RsvpChoice } from '@potluck/domain/participant';
import { clampDietaryNeedCounts } from '@potluck/domain/party';
import { selectOwnRsvpAction } from '@potluck/domain/permissions';
import Leaf from 'lucide-react-native/icons/leaf';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Button } from '../../ui/controls/button';
import { FormTextField } from '../../ui/forms/form-text-field';
import { Stepper } from '../../ui/forms/stepper';
import { Card } from '../../ui/layout/card';
import { Sheet } from '../../ui/overlay/sheet';
import { PermissionGate } from '../session/writes/permission-gate';
import { useEnqueueWrite } from '../session/writes/use-enqueue-write';
import { DietaryNeedsField } from './dietary-needs-field';
import { getParty, hasDietaryDetails, isDefaultParty } from './party-summary';
import { SavedPartyOffer } from './saved-party-offer';

interface PartySheetProps {
  detail: EventDetail;
  participant: Participant;
  rsvp: RsvpChoice;
  onClose: () => void;
}

export function PartySheet({ detail, participant, rsvp, onClose }: PartySheetProps) {
  const enqueueWrite = useEnqueueWrite();
  const isViewer = participant.id === detail.viewerParticipantId;
  const storedParty = getParty(participant);
  const [isDietVisible, setIsDietVisible] = useState(
    hasDietaryDetails(storedParty) || hasFood(detail.items),
  );

  const { control, handleSubmit, reset, formState } = useForm({
    resolver: yupResolver(partySchema),
    defaultValues: storedParty,
  });
  const adultField = useController({ control, name: 'adultCount' }).field;
  const childField = useController({ control, name: 'childCount' }).field;
  const needsField = useController({ control, name: 'dietaryNeedCounts' }).field;
  const personCount = adultField.value + childField.value;
  const needsFieldProps = {
    needCounts: needsField.value,
    personCount,
    onChange: needsField.onChange,
  };

  function getStepperProps(field: typeof adultField | typeof childField) {
    const otherCount = personCount - field.value;
    return {
      value: field.value,
      minimum: otherCount > 0 ? 0 : 1,
      maximum: MAX_PEOPLE_PER_RSVP - otherCount,
      onChange(nextCount: number) {
        field.onChange(nextCount);
        needsField.onChange(clampDietaryNeedCounts(needsField.value, otherCount + nextCount));
      },
    };
  }

  const saveParty = handleSubmit(async (party) => {
    const isStored = await enqueueWrite('setRsvp', {
      params: { eventId: detail.event.id, participantId: isViewer ? 'me' : participant.id },
      body: { rsvp, ...party },
    });
    if (isStored) onClose();
  });

  return (
    <Sheet
      title="Who's coming?"
      subtitle={isViewer ? 'Count yourself too.' : `Count ${participant.displayName} too.`}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
      footer={
        <PermissionGate action={isViewer ? selectOwnRsvpAction(detail.viewer) : 'setRsvpForOthers'}>
          <Button label="Save" onPress={saveParty} />
        </PermissionGate>
      }
    >
      {isViewer && isDefaultParty(storedParty) && !formState.isDirty && (
        <SavedPartyOffer
          onAccept={(party) => {
            reset(party, { keepDefaultValues: true });
            if (hasDietaryDetails(party)) setIsDietVisible(true);
          }}
        />
      )}
      <Card>
        <Stepper label="Adults" {...getStepperProps(adultField)} />
        <Stepper label="Children" {...getStepperProps(childField)} />
      </Card>
      {isDietVisible ? (
        <>
          <DietaryNeedsField label="Diets" needs={DIETS} {...needsFieldProps} />
          <DietaryNeedsField label="Allergies" needs={ALLERGENS} {...needsFieldProps} />
          <FormTextField
            control={control}
            name="dietaryNote"
            label="Note for the host"
            placeholder="No cilantro, please"
            hint="Only hosts see the note and who has which need. Other guests see totals."
            characterLimit={MAX_TEXT_LENGTH.dietaryNote}
            onSubmitEditing={() => void saveParty()}
          />
        </>
      ) : (
        <Button
          label="Add a diet or an allergy"
          variant="plain"
          icon={Leaf}
          onPress={() => setIsDietVisible(true)}
        />
      )}
    </Sheet>
  );
}
