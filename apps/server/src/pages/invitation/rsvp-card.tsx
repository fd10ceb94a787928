import { formatClaimedDish } from '@potluck/domain/menu/item-text';
import { formatConjunction } from '@potluck/domain/menu/labels';
import type { Rsvp } from '@potluck/domain/participant';
import { FormError } from '../link-page/form-error';
import { RsvpButtons } from '../link-page/rsvp-buttons';
import { GuestSummary } from './guest-summary';
import { findFormFailure, type ViewProps } from './invitation-view';
import { PageForm } from './page-form';

const RSVP_HEADINGS: Record<Rsvp, string> = {
  pending: 'Can you come?',
  going: "You're going",
  maybe: 'You said maybe',
  declined: "You're not going",
};

function DeclineConfirmation({ view }: ViewProps) {
  const dishNames = view.claimedItems.map(({ item, claim }) => formatClaimedDish(item, claim));
  return (
    <PageForm formName="rsvp">
      <h2>You're bringing {formatConjunction(dishNames)}. Decline anyway?</h2>
      <p class="muted">What you claimed goes back on the list for someone else.</p>
      <div class="columns">
        <a class="button" href={view.pagePath}>
          Keep my answer
        </a>
        <button class="danger" name="rsvp" value="declined">
          Decline
        </button>
      </div>
    </PageForm>
  );
}

function RsvpForm({ view }: ViewProps) {
  const { guest, event } = view;
  if (!view.isPermitted('setOwnRsvp')) {
    return (
      <>
        <h2>Happening now</h2>
        <p class="muted">
          {guest.rsvp !== 'pending' && `${RSVP_HEADINGS[guest.rsvp]}. `}
          Answers are closed, so tell <bdi>{event.hostName}</bdi> about any change.
        </p>
      </>
    );
  }
  const hasClaims = view.claimedItems.length > 0;
  if (hasClaims && view.query.view === 'decline') return <DeclineConfirmation view={view} />;
  return (
    <PageForm formName="rsvp">
      <h2>{RSVP_HEADINGS[guest.rsvp]}</h2>
      <FormError failure={findFormFailure(view, 'rsvp')} />
      <RsvpButtons rsvp={guest.rsvp} shouldConfirmDecline={hasClaims} />
      {guest.isRsvpEnteredByHost && <p class="muted">The host entered this answer for you.</p>}
      {guest.rsvp === 'declined' && (
        <p class="muted">Thanks for answering. If your plans change, come back to this page.</p>
      )}
    </PageForm>
  );
}

export function RsvpCard({ view }: ViewProps) {
  return (
    <section class="card rsvp">
      <RsvpForm view={view} />
      {view.isPermitted('viewGuestsAndItems') && <GuestSummary participants={view.participants} />}
    </section>
  );
}
