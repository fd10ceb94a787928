import type { Photo } from '@potluck/contract/photos';
import { formatDateTime } from '@potluck/domain/event-time-format';
import { DARK_COLORS, SPACING } from '@potluck/theme/tokens';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { allowRepeatedTap } from '../../../ui/controls/double-tap';
import { IconButton } from '../../../ui/controls/icon-button';
import { Avatar } from '../../../ui/images/avatar';
import { Text } from '../../../ui/text';
import { useEventDetail } from '../../session/reads/use-event-detail';
import { useImageSource } from '../../session/reads/use-image-source';
import { useNow } from '../../session/use-now';
import { PhotoActions } from './photo-actions';

interface ViewerControlsProps {
  eventId: string;
  photo: Photo;
  index: number;
  photoCount: number;
  onMove(offset: number): void;
  onClose(): void;
}

export function ViewerControls({
  eventId,
  photo,
  index,
  photoCount,
  onMove,
  onClose,
}: ViewerControlsProps) {
  const insets = useSafeAreaInsets();
  const now = useNow();
  const uploader = useEventDetail().data?.participants.find(
    ({ id }) => id === photo.uploaderParticipantId,
  );
  const avatarSource = useImageSource(uploader?.avatarUrl);
  const barStyle = [
    styles.bar,
    { paddingLeft: insets.left + SPACING.sm, paddingRight: insets.right + SPACING.sm },
  ];

  function moveByOffset(offset: number) {
    allowRepeatedTap();
    onMove(offset);
  }

  return (
    <>
      <View style={[barStyle, { top: 0, paddingTop: insets.top + SPACING.sm }]}>
        <IconButton icon={X} label="Close" onPress={onClose} />
        <Text variant="bodyStrong" aria-live="polite" style={styles.flexible}>
          {index + 1} of {photoCount}
        </Text>
        <PhotoActions eventId={eventId} photo={photo} />
      </View>
      <View style={[barStyle, { bottom: 0, paddingBottom: insets.bottom + SPACING.sm }]}>
        <View style={styles.uploader}>
          <Avatar name={photo.uploaderName} source={avatarSource} />
          <View style={styles.flexible}>
            <Text variant="bodyStrong" numberOfLines={1}>
              {photo.uploaderName}
            </Text>
            <Text variant="caption">{formatDateTime(photo.createdAt, { now })}</Text>
          </View>
        </View>
        <IconButton
          icon={ChevronLeft}
          label="Previous photo"
          isDisabled={index === 0}
          onPress={() => moveByOffset(-1)}
        />
        <IconButton
          icon={ChevronRight}
          label="Next photo"
          isDisabled={index === photoCount - 1}
          onPress={() => moveByOffset(1)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    backgroundColor: DARK_COLORS.scrim,
  },
  flexible: { flex: 1 },
  uploader: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.sm,
  },
});
