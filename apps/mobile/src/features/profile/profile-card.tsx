import type { Profile } from '@potluck/contract/profile';
import { formatPhoneNumber } from '@potluck/domain/phone-number';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/controls/button';
import { Avatar } from '../../ui/images/avatar';
import { Card } from '../../ui/layout/card';
import { Text } from '../../ui/text';
import { useImageSource } from '../session/reads/use-image-source';
import { EditProfileSheet } from './edit-profile-sheet';

export function ProfileCard({ profile }: { profile: Profile }) {
  const [isEditing, setIsEditing] = useState(false);
  const avatarSource = useImageSource(profile.avatarUrl);
  return (
    <>
      <Card style={styles.card}>
        <Avatar name={profile.displayName ?? ''} source={avatarSource} size={56} />
        <View style={styles.texts}>
          <Text variant="heading" numberOfLines={2}>
            {profile.displayName}
          </Text>
          <Text variant="caption" color="textMuted">
            {formatPhoneNumber(profile.phone)}
          </Text>
        </View>
        <Button
          label="Edit"
          aria-label="Edit profile"
          variant="tonal"
          size="small"
          onPress={() => setIsEditing(true)}
        />
      </Card>
      {isEditing && <EditProfileSheet onClose={() => setIsEditing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1 },
});
