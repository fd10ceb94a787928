export { EventLayout as default } from '../../../features/app-shell/event-layout';
