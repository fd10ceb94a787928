export { EventsScreen as default } from '../../features/app-shell/lazy-screens';
