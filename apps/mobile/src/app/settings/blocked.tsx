export { BlockedPeopleScreen as default } from '../../features/app-shell/lazy-screens';
