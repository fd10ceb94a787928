import { ALLERGENS, DIETS, type DietaryNeed } from '@potluck/domain/dietary-needs';
import { countPeople } from '@potluck/domain/headcount';
import { hasFood } from '@potluck/domain/item';
import { MAX_PEOPLE_PER_RSVP } from '@potluck/domain/limits';
import { DIETARY_NEED_LABELS, formatNeedCounts } from '@potluck/domain/menu/labels';
import { DEFAULT_GUEST_NAME } from '@potluck/domain/participant';
import { formatPartySize } from '@potluck/domain/participant-text';
import { memoizeMarkup } from '../document/memoize-markup';
import { CheckboxField, NumberField, TextField, type FieldValue } from '../link-page/form-controls';
import { findFormFailure, type InvitationView, type ViewProps } from './invitation-view';
import { CollapsibleForm } from './page-form';

function NameForm({ view }: ViewProps) {
  const { guest } = view;
  const displayName = guest.displayName === DEFAULT_GUEST_NAME ? '' : guest.displayName;
  const values = findFormFailure(view, 'name')?.fields ?? { displayName };
  return (
    <CollapsibleForm
      view={view}
      formName="name"
      title="Your name"
      subtitle={displayName || 'Let everyone know who you are'}
      submitLabel="Save name"
      isOpen={!displayName && guest.rsvp !== 'pending'}
    >
      <TextField
        label="Name that other guests see"
        name="displayName"
        value={values.displayName}
        autocomplete="name"
        required
      />
    </CollapsibleForm>
  );
}

/** Guests often answer before the host has listed any food, so they can ask for the form. */
function hasDietaryNeedsForm({ items, guest, query }: InvitationView): boolean {
  return hasFood(items) || query.view === 'diet' || formatDietarySummary(guest) !== '';
}

function formatDietarySummary({
  dietaryNeedCounts = {},
  dietaryNote,
}: InvitationView['guest']): string {
  return [...formatNeedCounts(dietaryNeedCounts), dietaryNote].filter(Boolean).join(', ');
}

const PartySizeFields = memoizeMarkup((values: Record<'adultCount' | 'childCount', FieldValue>) => (
  <fieldset>
    <NumberField
      label="Adults"
      name="adultCount"
      value={values.adultCount}
      min={0}
      max={MAX_PEOPLE_PER_RSVP}
    />
    <NumberField
      label="Children"
      name="childCount"
      value={values.childCount}
      min={0}
      max={MAX_PEOPLE_PER_RSVP}
    />
  </fieldset>
));

function PartySizeForm({ view }: ViewProps) {
  const { guest } = view;
  const values = findFormFailure(view, 'partySize')?.fields ?? guest;
  return (
    <CollapsibleForm
      view={view}
      formName="partySize"
      title="How many of you?"
      subtitle={formatPartySize(guest)}
      submitLabel="Save numbers"
      hiddenFields={{ rsvp: guest.rsvp }}
    >
      <PartySizeFields adultCount={values.adultCount} childCount={values.childCount} />
      {!hasDietaryNeedsForm(view) && (
        <p class="links">
          <a href="?view=diet#dietaryNeeds">Add a diet or an allergy</a>
        </p>
      )}
    </CollapsibleForm>
  );
}

interface NeedFieldsProps {
  legend: string;
  needs: readonly DietaryNeed[];
  needCounts: FieldValue[];
  personCount: number;
}

const NeedFields = memoizeMarkup(({ legend, needs, needCounts, personCount }: NeedFieldsProps) => (
  <fieldset>
    <legend>{personCount === 1 ? legend : `${legend}: how many of you?`}</legend>
    {needs.map((need, index) => {
      const fieldProps = { label: DIETARY_NEED_LABELS[need], name: need, value: needCounts[index] };
      return personCount === 1 ? (
        <CheckboxField {...fieldProps} />
      ) : (
        <NumberField {...fieldProps} min={0} max={personCount} />
      );
    })}
  </fieldset>
));

function DietaryNeedsForm({ view }: ViewProps) {
  const { rsvp, dietaryNeedCounts = {}, dietaryNote } = view.guest;
  const values = findFormFailure(view, 'dietaryNeeds')?.fields ?? {
    ...dietaryNeedCounts,
    dietaryNote,
  };
  const personCount = countPeople(view.guest);

  function renderNeedFields(legend: string, needs: readonly DietaryNeed[]) {
    const needCounts = needs.map((need) => values[need]);
    return (
      <NeedFields legend={legend} needs={needs} needCounts={needCounts} personCount={personCount} />
    );
  }

  return (
    <CollapsibleForm
      view={view}
      formName="dietaryNeeds"
      title="Diets and allergies"
      subtitle={formatDietarySummary(view.guest) || 'None given'}
      isOpen={view.query.view === 'diet'}
      submitLabel="Save diets and allergies"
      hiddenFields={{ rsvp }}
    >
      {renderNeedFields('Diets', DIETS)}
      {renderNeedFields('Allergies', ALLERGENS)}
      <TextField label="Note for the host" name="dietaryNote" value={values.dietaryNote} />
      <p class="muted">Hosts see this with your name. Other guests see only totals.</p>
    </CollapsibleForm>
  );
}

export function GuestForms({ view }: ViewProps) {
  const { rsvp } = view.guest;
  const canSetName = view.isPermitted('setOwnName');
  const canSetParty = view.isPermitted('setOwnRsvp') && (rsvp === 'going' || rsvp === 'maybe');
  if (!canSetName && !canSetParty) return null;
  return (
    <div class="card list">
      {canSetName && <NameForm view={view} />}
      {canSetParty && <PartySizeForm view={view} />}
      {canSetParty && (hasDietaryNeedsForm(view) || findFormFailure(view, 'dietaryNeeds')) && (
        <DietaryNeedsForm view={view} />
      )}
    </div>
  );
}
