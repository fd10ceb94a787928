import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import { EmptyState } from '../../ui/feedback/empty-state';
import { Screen } from '../../ui/layout/screen';

export function NotFoundScreen() {
  return (
    <Screen>
      <EmptyState
        icon={Compass}
        headingLevel={1}
        title="We can't find that page"
        message="The link may be incomplete or out of date."
        action={{ label: 'Go to Events', onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
