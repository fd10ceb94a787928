export { JoinScreen as default } from '../../features/app-shell/lazy-screens';
