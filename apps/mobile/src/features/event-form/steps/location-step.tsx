import { MAX_TEXT_LENGTH } from '@potluck/domain/limits';
import MapPin from 'lucide-react-native/icons/map-pin';
import { Field } from '../../../ui/forms/field';
import { FormTextField } from '../../../ui/forms/form-text-field';
import { ListCard } from '../../../ui/layout/card';
import { ListRow } from '../../../ui/layout/list-row';
import { useEventList } from '../../session/reads/use-event-list';
import { useEventForm } from '../use-event-form';

const MAX_SUGGESTION_COUNT = 3;

function useHostedLocations(): string[] {
  const { data: upcomingEvents = [] } = useEventList('upcoming');
  const { data: pastEvents = [] } = useEventList('past');
  const locations = [...upcomingEvents, ...pastEvents].flatMap((event) =>
    event.viewerRole !== 'guest' && event.locationText ? event.locationText : [],
  );
  return [...new Set(locations)].slice(0, MAX_SUGGESTION_COUNT);
}

export function LocationStep({ onSubmit }: { onSubmit: () => void }) {
  const { form, values } = useEventForm();
  const hostedLocations = useHostedLocations();

  function selectLocation(locationText: string) {
    form.setValue('locationText', locationText);
    onSubmit();
  }

  return (
    <>
      <FormTextField
        control={form.control}
        name="locationText"
        label="Location"
        placeholder="Our place, 22 Birch Street"
        hint="An address gives guests directions. Leave it empty to decide later."
        characterLimit={MAX_TEXT_LENGTH.locationText}
        autoFocus={!values.locationText}
        autoComplete="street-address"
        enterKeyHint="next"
        onSubmitEditing={onSubmit}
      />
      {!values.locationText && hostedLocations.length > 0 && (
        <Field label="Places you've used">
          <ListCard>
            {hostedLocations.map((locationText) => (
              <ListRow
                key={locationText}
                icon={MapPin}
                title={locationText}
                onPress={() => selectLocation(locationText)}
              />
            ))}
          </ListCard>
        </Field>
      )}
    </>
  );
}
