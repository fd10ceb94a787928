export { ActivityScreen as default } from '../features/app-shell/lazy-screens';
