export { DefaultTabRedirect as default } from '../../../../features/event-detail/default-tab-redirect';
