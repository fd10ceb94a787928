export { ShareScreen as default } from '../../../features/app-shell/lazy-screens';
