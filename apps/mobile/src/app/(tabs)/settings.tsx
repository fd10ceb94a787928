export { SettingsScreen as default } from '../../features/app-shell/lazy-screens';
