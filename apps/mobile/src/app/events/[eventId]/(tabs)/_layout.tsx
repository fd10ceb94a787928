export { EventTabsLayout as default } from '../../../../features/app-shell/lazy-screens';
