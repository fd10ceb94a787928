export { GuestsScreen as default } from '../../../../features/app-shell/lazy-screens';
