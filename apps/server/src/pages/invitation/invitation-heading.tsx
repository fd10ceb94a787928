import { buildDirectionsUrl, buildGoogleCalendarUrl } from '@potluck/domain/event-links';
import { DEFAULT_GUEST_NAME } from '@potluck/domain/participant';
import { isEventClosed } from '../link-page/closed-event-notice';
import { EventHeading } from '../link-page/event-heading';
import type { ViewProps } from './invitation-view';

export function InvitationHeading({ view }: ViewProps) {
  const { event, guest, pagePath } = view;
  const hasLinks = !isEventClosed(view);
  return (
    <EventHeading
      view={view}
      guestName={guest.displayName === DEFAULT_GUEST_NAME ? undefined : guest.displayName}
      calendarLinks={
        hasLinks && (
          <p class="links">
            <a href={`${pagePath}/calendar.ics`}>Add to calendar</a>
            <a href={buildGoogleCalendarUrl(event)}>Google Calendar</a>
          </p>
        )
      }
      location={
        event.locationText && (
          <>
            <b dir="auto">{event.locationText}</b>
            {hasLinks && (
              <p class="links">
                <a href={buildDirectionsUrl(event.locationText)}>Directions</a>
              </p>
            )}
          </>
        )
      }
    />
  );
}
