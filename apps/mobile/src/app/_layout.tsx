export { CrashScreen as ErrorBoundary } from '../features/app-shell/crash-screen';
export { LoadingIndicator as SuspenseFallback } from '../features/app-shell/loading-screen';
export { RootLayout as default } from '../features/app-shell/root-layout';
