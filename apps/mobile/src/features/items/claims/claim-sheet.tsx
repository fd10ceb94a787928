import type { EventDetail, Participant } from '@potluck/contract/event-detail';
import type { Item, SetItemClaimInput } from '@potluck/contract/items';
import { findClaim, isConsumable } from '@potluck/domain/item';
import {
  formatClaimedDish,
  formatQuantity,
  formatRemainingQuantity,
} from '@potluck/domain/menu/item-text';
import { memo, useState } from 'react';
import { useFormState, type UseFormReturn } from 'react-hook-form';
import { Button } from '../../../ui/controls/button';
import { FieldError } from '../../../ui/forms/field';
import { Sheet } from '../../../ui/overlay/sheet';
import { useConfirm } from '../../../ui/overlay/use-confirm';
import { PermissionGate } from '../../session/writes/permission-gate';
import { useEnqueueWrite } from '../../session/writes/use-enqueue-write';
import { PartyAllergiesBanner } from '../dish-hints';
import { FormCountField } from '../form-count-field';
import { DishFields } from './dish-fields';
import { useClaimForm, useClaimValidation } from './use-claim-form';

interface ClaimSheetProps {
  detail: EventDetail;
  item: Item;
  /** The viewer, or the participant for whom a host enters the claim. */
  claimant: Participant;
  onClose: () => void;
}

/** Renders nothing itself, because `useForm` renders its caller a second time as it mounts. */
export function ClaimSheet(props: ClaimSheetProps) {
  const { control, handleSubmit } = useClaimForm(props.item, props.claimant.id);
  return <ClaimForm control={control} handleSubmit={handleSubmit} {...props} />;
}

type ClaimFormProps = ClaimSheetProps &
  Pick<UseFormReturn<SetItemClaimInput>, 'control' | 'handleSubmit'>;

const ClaimForm = memo(function ClaimForm({
  control,
  handleSubmit,
  detail,
  item,
  claimant,
  onClose,
}: ClaimFormProps) {
  const enqueueWrite = useEnqueueWrite();
  const requestConfirmation = useConfirm();
  const { isDirty } = useFormState({ control });
  const { availableQuantity, hasQuantityChoice, quantityError, tagError } = useClaimValidation(
    control,
    item,
    claimant.id,
  );
  const [isSaving, setIsSaving] = useState(false);
  const claim = findClaim(item, claimant.id);
  const isViewer = claimant.id === detail.viewerParticipantId;
  const newClaimLabel = isViewer ? "I'll bring it" : `Sign up ${claimant.displayName}`;

  async function saveClaim(body: SetItemClaimInput) {
    const params = {
      eventId: detail.event.id,
      itemId: item.id,
      participantId: isViewer ? 'me' : claimant.id,
    };
    // The sheet leaves at once, and returns with its values if the device cannot store the claim.
    setIsSaving(true);
    if (await enqueueWrite('setItemClaim', { params, body })) onClose();
    else setIsSaving(false);
  }

  const submitClaim = handleSubmit(async (body) => {
    if (!quantityError && !tagError) await saveClaim(body);
  });

  async function releaseClaim() {
    const isConfirmed =
      claim &&
      (await requestConfirmation({
        title: isViewer
          ? "Can't bring it after all?"
          : `Take this off ${claimant.displayName}'s list?`,
        message: `${formatClaimedDish(item, claim)} goes back in the pot for someone else.`,
        confirmLabel: 'Put it back',
        cancelLabel: 'Keep it',
        isDestructive: true,
      }));
    if (isConfirmed) await saveClaim({ quantity: 0 });
  }

  return (
    <Sheet
      isOpen={!isSaving}
      title={item.name}
      subtitle={
        isViewer
          ? formatRemainingQuantity(item)
          : `For ${claimant.displayName}, shown as entered by the host`
      }
      onClose={onClose}
      hasUnsavedChanges={isDirty}
      footer={
        <PermissionGate action={isViewer ? 'contributeItems' : 'manageItems'}>
          <FieldError message={tagError ?? (hasQuantityChoice ? undefined : quantityError)} />
          <Button
            shouldPressOnRelease
            label={claim ? 'Save' : newClaimLabel}
            isDisabled={Boolean(quantityError ?? tagError)}
            onPress={submitClaim}
          />
          {claim && (
            <Button
              variant="plain"
              label={isViewer ? "I can't bring this" : "They can't bring this"}
              onPress={releaseClaim}
            />
          )}
        </PermissionGate>
      }
    >
      {isConsumable(item) && <PartyAllergiesBanner detail={detail} />}
      {hasQuantityChoice && (
        <FormCountField
          control={control}
          name="quantity"
          label="Quantity"
          description={`Up to ${formatQuantity(availableQuantity, item.unit)}`}
          maximum={availableQuantity}
          error={quantityError}
          onSubmitEditing={submitClaim}
        />
      )}
      {isConsumable(item) && (
        <DishFields
          control={control}
          detail={detail}
          item={item}
          participantId={claimant.id}
          onSubmit={submitClaim}
        />
      )}
    </Sheet>
  );
});
