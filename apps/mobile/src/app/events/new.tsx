export { CreateEventScreen as default } from '../../features/app-shell/lazy-screens';
