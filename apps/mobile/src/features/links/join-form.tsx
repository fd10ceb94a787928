import { yupResolver } from '@hookform/resolvers/yup';
import { getErrorResponseMessage } from '@potluck/contract/error-wording';
import { joinWithNameSchema, type EventPreview } from '@potluck/contract/links';
import { formatEventTimeRange, formatViewerTime } from '@potluck/domain/event-time-format';
import { checkJoinPermission } from '@potluck/domain/group-link';
import { MAX_TEXT_LENGTH } from '@potluck/domain/limits';
import { RSVP_CHOICES, type RsvpChoice } from '@potluck/domain/participant';
import { RSVP_LABELS } from '@potluck/domain/participant-text';
import { RADII, SPACING } from '@potluck/theme/tokens';
import { router } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { generateId } from '../../device/generate-id';
import { Button } from '../../ui/controls/button';
import { Banner } from '../../ui/feedback/banner';
import { FormScreen } from '../../ui/forms/form-screen';
import { FormTextField } from '../../ui/forms/form-text-field';
import { EventCover } from '../../ui/images/event-cover';
import { ScreenHeader } from '../../ui/layout/screen-header';
import { preventTimeWrapping } from '../../ui/prevent-time-wrapping';
import { Text } from '../../ui/text';
import { getErrorMessage } from '../session/errors/error-messages';
import { useNow } from '../session/use-now';
import { useProfile } from '../session/reads/use-profile';
import { useJoinEvent } from './use-join-event';

const nameSchema = joinWithNameSchema.pick(['displayName']);

function EventIntroduction({ event, now }: { event: EventPreview; now: Date }) {
  const viewerTime = formatViewerTime(event);
  return (
    <View style={styles.introduction}>
      <EventCover theme={event.coverTheme} style={styles.cover} />
      <Text variant="caption" color="textMuted">
        {event.hostName} invited you to
      </Text>
      <Text variant="display" headingLevel={2}>
        {event.name}
      </Text>
      <Text variant="bodyStrong">{preventTimeWrapping(formatEventTimeRange(event, { now }))}</Text>
      {viewerTime && (
        <Text variant="caption" color="textMuted">
          {viewerTime}
        </Text>
      )}
    </View>
  );
}

export function JoinForm({ event, token }: { event: EventPreview; token: string }) {
  const now = useNow();
  const accountName = useProfile()?.displayName;
  const joinMutation = useJoinEvent();
  const [idempotencyKey] = useState(generateId);
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(nameSchema),
    values: { displayName: accountName ?? '' },
  });
  const denial = checkJoinPermission(event, now);

  function submitRsvp(rsvp: RsvpChoice) {
    if (joinMutation.isPending) return;
    void handleSubmit(({ displayName }) =>
      joinMutation.mutate({ token, displayName, rsvp, idempotencyKey }),
    )();
  }

  const footer = denial ? (
    <Banner message={getErrorResponseMessage({ code: denial, message: denial, details: {} })} />
  ) : (
    <>
      {joinMutation.error && <Banner tone="danger" message={getErrorMessage(joinMutation.error)} />}
      <Text variant="heading" headingLevel={2}>
        Can you come?
      </Text>
      <View style={styles.choices}>
        {RSVP_CHOICES.map((rsvp) => (
          <Button
            key={rsvp}
            label={RSVP_LABELS[rsvp]}
            variant={rsvp === 'going' ? 'primary' : 'secondary'}
            isLoading={joinMutation.isPending && joinMutation.variables.rsvp === rsvp}
            style={styles.choice}
            onPress={() => submitRsvp(rsvp)}
          />
        ))}
      </View>
    </>
  );
  const signInButton = !accountName && (
    <Button
      label="Sign in"
      variant="plain"
      onPress={() => router.replace(`/sign-in?returnTo=/j/${token}`)}
    />
  );

  return (
    <FormScreen
      header={<ScreenHeader title="Invitation" backHref="/" actions={signInButton} />}
      footer={footer}
    >
      <EventIntroduction event={event} now={now} />
      {!denial && !accountName && (
        <FormTextField
          control={control}
          name="displayName"
          label="Your name"
          autoComplete="name"
          autoCapitalize="words"
          returnKeyType="done"
          characterLimit={MAX_TEXT_LENGTH.displayName}
          errorMessages={{ required: 'Enter your name' }}
        />
      )}
      {event.description ? <Text selectable>{event.description}</Text> : null}
      {!denial && (
        <Text variant="caption" color="textMuted">
          {"Answer to see the place, who's coming and what to bring."}
        </Text>
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: SPACING.xs },
  cover: { height: 160, borderRadius: RADII.card, marginBottom: SPACING.md },
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  choice: { flexGrow: 1, minWidth: '28%', paddingHorizontal: SPACING.sm },
});
