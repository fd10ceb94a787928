export { ProfileSetupScreen as default } from '../features/app-shell/lazy-screens';
