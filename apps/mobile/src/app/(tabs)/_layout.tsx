export { MainTabs as default } from '../../features/navigation/main-tabs';
