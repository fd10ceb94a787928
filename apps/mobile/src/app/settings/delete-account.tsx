export { DeleteAccountScreen as default } from '../../features/app-shell/lazy-screens';
