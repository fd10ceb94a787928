import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useMemo } from 'react';
import { useAnnouncement } from '../../ui/feedback/use-announcement';
import { useTheme } from '../../ui/theme';
import { UiProvider } from '../../ui/ui-provider';
import { AccountLinkPrompt } from '../links/account-link-prompt';
import { PushObserver } from '../notifications/push-observer';
import { PhotoUploadResumer } from '../photos/upload/photo-upload-resumer';
import { SyncClientProvider } from '../session/sync-client-context';
import { SyncRuntimeProvider } from '../session/sync-runtime-context';
import { useIsOnline } from '../session/use-is-online';
import { useSession } from '../session/use-session';
import { GuardedStack } from './guarded-stack';
import { useImageCacheErasure } from './use-image-cache-erasure';
import { useInitialRoutePublication } from './use-initial-route-publication';

/** Work that continues for the signed-in account whichever screen is open. */
function AccountServices() {
  const { state } = useSession();
  useImageCacheErasure();
  return (
    <>
      <PushObserver />
      {state.status === 'signedIn' && (
        <SyncClientProvider syncClient={state.syncClient}>
          <PhotoUploadResumer />
          <AccountLinkPrompt />
        </SyncClientProvider>
      )}
    </>
  );
}

function RootNavigator() {
  const { colors, colorScheme } = useTheme();
  // VoiceOver has no live regions, so it does not speak `ConnectionBanner` as that appears.
  useAnnouncement(useIsOnline() ? null : "You're offline");
  useInitialRoutePublication();
  const navigationTheme = useMemo(() => {
    const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colors, colorScheme]);

  return (
    <ThemeProvider value={navigationTheme}>
      <StatusBar style="auto" />
      <GuardedStack />
      <AccountServices />
    </ThemeProvider>
  );
}

export function RootLayout() {
  return (
    <UiProvider>
      <SyncRuntimeProvider>
        <RootNavigator />
      </SyncRuntimeProvider>
    </UiProvider>
  );
}
