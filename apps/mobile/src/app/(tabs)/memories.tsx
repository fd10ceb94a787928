export { MemoriesScreen as default } from '../../features/app-shell/lazy-screens';
