import { ClosedEventNotice, isEventClosed } from '../link-page/closed-event-notice';
import { EventDescription } from '../link-page/event-description';
import { FormError } from '../link-page/form-error';
import { Icon } from '../link-page/icon';
import { GuestForms } from './guest-forms';
import { InvitationFooter } from './invitation-footer';
import { InvitationHeading } from './invitation-heading';
import { isInlineFailure, type ViewProps } from './invitation-view';
import { ItemSections } from './items/item-sections';
import { RsvpCard } from './rsvp-card';
import { ScheduleChangeNotice } from './schedule-change-notice';

function AppLinks({ view }: ViewProps) {
  if (!view.isPermitted('viewGuestsAndItems')) return null;
  return (
    <nav class="columns" aria-label="More of this event">
      <a class="button" href={`${view.pagePath}/chat`}>
        <Icon name="messageCircle" />
        Chat
      </a>
      <a class="button" href={`${view.pagePath}/photos`}>
        <Icon name="image" />
        Photos
      </a>
    </nav>
  );
}

export function InvitationPage({ view }: ViewProps) {
  const { failure } = view;
  const isClosed = isEventClosed(view);
  // Until the guest answers, the items come first.
  const isPending = view.guest.rsvp === 'pending';
  const guestSections = (
    <>
      {!isClosed && <GuestForms view={view} />}
      <AppLinks view={view} />
    </>
  );
  return (
    <>
      <InvitationHeading view={view} />
      {failure && !isInlineFailure(failure) && <FormError failure={failure} />}
      {isClosed ? <ClosedEventNotice view={view} /> : <RsvpCard view={view} />}
      {view.query.saved === 'join' && (
        <p class="notice success" role="status">
          This page is your personal link. Bookmark it to come back from any device.
        </p>
      )}
      {!isClosed && <ScheduleChangeNotice view={view} />}
      <EventDescription description={view.event.description} />
      {!isPending && guestSections}
      {view.isPermitted('contributeItems') && <ItemSections view={view} />}
      {isPending && guestSections}
      <InvitationFooter view={view} />
    </>
  );
}
