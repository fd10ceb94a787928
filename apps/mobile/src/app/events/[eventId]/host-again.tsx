export { CopyEventScreen as default } from '../../../features/app-shell/lazy-screens';
