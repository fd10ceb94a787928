export { PersonalLinkScreen as default } from '../../features/app-shell/lazy-screens';
