export { EditEventScreen as default } from '../../../features/app-shell/lazy-screens';
