import type { ComponentChildren } from 'preact';
import { Icon } from './icon';
import type { LinkPageView } from './send-link-page';

interface EventHeadingProps {
  view: LinkPageView;
  guestName?: string;
  calendarLinks?: ComponentChildren;
  location?: ComponentChildren;
}

export function EventHeading({ view, guestName, calendarLinks, location }: EventHeadingProps) {
  const { event, timeText } = view;
  // The hours follow the first separator and wrap as one unit.
  const hoursIndex = timeText.indexOf('· ') + 2;
  return (
    <header>
      <div>
        <p class="muted">
          {guestName && (
            <>
              Hi <bdi>{guestName}</bdi>!{' '}
            </>
          )}
          <bdi>{event.hostName}</bdi> invited you to
        </p>
        <h1 dir="auto">{event.name}</h1>
      </div>
      <div class="row">
        <Icon name="calendar" />
        <div>
          <b>
            {timeText.slice(0, hoursIndex)}
            <span>{timeText.slice(hoursIndex)}</span>
          </b>
          <p class="muted">
            <time
              id="viewer-time"
              dateTime={event.startsAt}
              data-utc-offset={view.utcOffsetMinutes}
            />
          </p>
          {calendarLinks}
        </div>
      </div>
      {location && (
        <div class="row">
          <Icon name="mapPin" />
          <div>{location}</div>
        </div>
      )}
    </header>
  );
}
