export { ItemsScreen as default } from '../../../../features/app-shell/lazy-screens';
