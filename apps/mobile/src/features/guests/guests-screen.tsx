import { useEventDetail } from '../session/reads/use-event-detail';
import { GuestList } from './guest-list';

/** The event's layout shows the loading and error states of the query that this tab shares. */
export function GuestsScreen() {
  const { data: detail } = useEventDetail();
  return detail ? <GuestList detail={detail} /> : null;
}
