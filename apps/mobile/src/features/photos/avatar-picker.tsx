import { RADII, SPACING } from '@potluck/theme/tokens';
import { useMutation } from '@tanstack/react-query';
import Camera from 'lucide-react-native/icons/camera';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useDeviceAdapters } from '../../device/device-adapters';
import { generateId } from '../../device/generate-id';
import type { ImageOrigin, PickedImage } from '../../device/images/image-adapter';
import { Touchable } from '../../ui/controls/touchable';
import { Avatar } from '../../ui/images/avatar';
import { Icon } from '../../ui/images/icon';
import { Text } from '../../ui/text';
import { createThemedStyles, useTheme } from '../../ui/theme';
import { useApiMutation } from '../session/writes/use-api-mutation';
import { useErrorToast } from '../session/errors/use-error-toast';
import { useImageSource } from '../session/reads/use-image-source';
import { useProfile } from '../session/reads/use-profile';
import { ImageOriginSheet } from './image-origin-sheet';
import { createFileSender } from './upload/create-file-sender';
import { requireAllowedSize } from './upload/require-allowed-size';
import { usePickImages } from './use-pick-images';

const AVATAR_SIZE = 96;
const BADGE_SIZE = 36;

function useAvatarUpload() {
  const { images } = useDeviceAdapters();
  const request = useApiMutation('uploadAvatar');
  return useMutation({
    async mutationFn({ byteCount, storeFile }: PickedImage) {
      requireAllowedSize(byteCount);
      const fileId = generateId();
      await storeFile(fileId);
      await request
        .mutateAsync({ sendFile: createFileSender(images, fileId) })
        .finally(() => images.deleteStoredImage(fileId));
    },
  });
}

/** Saves each change at once. `displayName` gives the initial that shows without a photo. */
export function AvatarPicker({ displayName }: { displayName: string }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const source = useImageSource(useProfile()?.avatarUrl);
  const pickImages = usePickImages();
  const upload = useAvatarUpload();
  const deletion = useApiMutation('deleteAvatar');
  const showError = useErrorToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isSaving = upload.isPending || deletion.isPending;

  async function chooseAvatar(origin: ImageOrigin) {
    const [image] = await pickImages(origin, { allowsMultiple: false });
    if (image) await upload.mutateAsync(image).catch(showError);
  }

  return (
    <>
      <Touchable
        aria-busy={isSaving}
        onPress={() => setIsSheetOpen(!isSaving)}
        style={styles.button}
      >
        <View>
          <Avatar name={displayName} source={source} size={AVATAR_SIZE} />
          <View aria-hidden style={styles.badge}>
            {isSaving ? (
              <ActivityIndicator color={colors.onAccent} />
            ) : (
              <Icon icon={Camera} size={16} color="onAccent" />
            )}
          </View>
        </View>
        <Text variant="captionStrong" color="accent">
          {source ? 'Change photo' : 'Add a photo'}
        </Text>
      </Touchable>
      <ImageOriginSheet
        title="Profile photo"
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onSelect={chooseAvatar}
        additionalAction={
          source && {
            label: 'Remove photo',
            icon: Trash,
            isDestructive: true,
            onPress: () => void deletion.mutateAsync().catch(showError),
          }
        }
      />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { alignSelf: 'center', alignItems: 'center', gap: SPACING.sm },
  badge: {
    position: 'absolute',
    right: -SPACING.xs,
    bottom: -SPACING.xs,
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 3,
    borderColor: colors.background,
    backgroundColor: colors.accent,
  },
}));
