export { MainTabs as default } from '../../features/app-shell/lazy-screens';
