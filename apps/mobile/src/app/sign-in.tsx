export { SignInScreen as default } from '../features/app-shell/lazy-screens';
