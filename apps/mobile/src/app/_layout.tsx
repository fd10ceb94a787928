export { CrashScreen as ErrorBoundary } from '../features/app-shell/crash-screen';
export { RootLayout as default } from '../features/app-shell/root-layout';
