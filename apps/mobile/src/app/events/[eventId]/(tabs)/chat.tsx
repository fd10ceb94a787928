export { ChatScreen as default } from '../../../../features/app-shell/lazy-screens';
