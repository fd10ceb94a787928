import { randomUUID } from 'node:crypto';
import { PRIVACY_PAGE_PATH } from '@potluck/contract/profile';
import { checkJoinPermission } from '@potluck/domain/group-link';
import { ClosedEventNotice, isEventClosed } from '../link-page/closed-event-notice';
import { EventDescription } from '../link-page/event-description';
import { EventHeading } from '../link-page/event-heading';
import { HiddenFields, TextField } from '../link-page/form-controls';
import { FormError } from '../link-page/form-error';
import { RsvpButtons } from '../link-page/rsvp-buttons';
import type { LinkPageView } from '../link-page/send-link-page';

interface JoinPageProps {
  view: LinkPageView;
  accountName?: string;
}

function JoinCard({ view, accountName }: JoinPageProps) {
  if (isEventClosed(view)) return <ClosedEventNotice view={view} />;
  if (checkJoinPermission(view.event, view.now)) {
    return (
      <section class="card">
        <h2>This event has already started</h2>
        <p class="muted">
          Ask <bdi>{view.event.hostName}</bdi> to add you.
        </p>
      </section>
    );
  }
  return (
    <form class="card" method="post">
      <h2>Can you come?</h2>
      {accountName ? (
        <p class="muted">
          You're answering as <bdi>{accountName}</bdi>.
        </p>
      ) : (
        <>
          <HiddenFields fields={{ idempotencyKey: randomUUID() }} />
          <TextField
            label="Your name"
            name="displayName"
            value={view.failure?.fields.displayName}
            autocomplete="name"
            required
          />
        </>
      )}
      <FormError failure={view.failure} />
      <RsvpButtons rsvp="pending" />
      <p class="muted">Answer to see the place, who's coming and what to bring.</p>
      {!accountName && (
        <p class="muted">Were you sent your own link? Answer there, so that you're counted once.</p>
      )}
    </form>
  );
}

export function JoinPage({ view, accountName }: JoinPageProps) {
  return (
    <>
      <EventHeading view={view} />
      <JoinCard view={view} accountName={accountName} />
      <EventDescription description={view.event.description} />
      <footer>
        <p class="links">
          {!accountName && (
            <a href={`/sign-in?returnTo=${new URL(view.pageUrl).pathname}`}>
              Have an account? Sign in
            </a>
          )}
          <a href={PRIVACY_PAGE_PATH}>Privacy</a>
        </p>
      </footer>
    </>
  );
}
