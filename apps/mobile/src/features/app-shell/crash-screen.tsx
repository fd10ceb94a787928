import { reloadAppAsync } from 'expo';
import { ErrorState } from '../../ui/feedback/error-state';
import { Screen } from '../../ui/layout/screen';
import { UiProvider } from '../../ui/ui-provider';

/** Replaces the root layout. It reloads the app, which also recovers from a chunk that a release removed. */
export function CrashScreen() {
  return (
    <UiProvider>
      <Screen>
        <ErrorState
          headingLevel={1}
          title="Something went wrong"
          message="Check your connection and try again. Anything waiting to be sent is safe."
          onRetry={() => void reloadAppAsync()}
        />
      </Screen>
    </UiProvider>
  );
}
