import { SPACING } from '@potluck/theme/tokens';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/controls/button';
import { Text } from '../../ui/text';
import type { useAddGuestByName } from './actions/use-add-guest-by-name';

export function NoGuestMatches({ newGuest }: { newGuest: ReturnType<typeof useAddGuestByName> }) {
  return (
    <View style={styles.container}>
      <Text color="textMuted" align="center" role="alert">
        No guest matches
      </Text>
      {newGuest && (
        <Button
          label={`Add ${newGuest.contactName}`}
          icon={UserPlus}
          variant="tonal"
          isLoading={newGuest.isPending}
          onPress={newGuest.addGuest}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.md, paddingTop: SPACING.lg },
});
