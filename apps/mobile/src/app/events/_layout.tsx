export { GuardedStack as default } from '../../features/app-shell/guarded-stack';
