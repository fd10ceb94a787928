import type { Photo } from '@potluck/contract/photos';
import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useDeviceAdapters } from '../../../device/device-adapters';
import { IconButton } from '../../../ui/controls/icon-button';
import { ActionSheet } from '../../../ui/overlay/action-sheet';
import { useConfirm } from '../../../ui/overlay/use-confirm';
import { useToast } from '../../../ui/overlay/use-toast';
import { useModerationActions } from '../../moderation/use-moderation-actions';
import { NO_CONNECTION_MESSAGE } from '../../session/errors/error-messages';
import { useApiMutation } from '../../session/writes/use-api-mutation';
import { useAuthenticatedSourceBuilder } from '../../session/reads/use-authenticated-source-builder';
import { useEventDetail } from '../../session/reads/use-event-detail';
import { useEventPermissions } from '../../session/reads/use-event-permissions';
import { useIsOnline } from '../../session/use-is-online';
import { useOutcomeToast } from '../../session/errors/use-outcome-toast';
import { useImageErrorHandler } from '../use-image-error-handler';

function SavePhotoButton({ photo }: { photo: Photo }) {
  const { images } = useDeviceAdapters();
  const buildSource = useAuthenticatedSourceBuilder();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const handleImageError = useImageErrorHandler({
    permissionTitle: 'Saving photos is off',
    failureMessage: "Couldn't save the photo. Please try again.",
  });
  const saveMutation = useMutation({
    mutationFn: () =>
      images.saveImage({
        ...buildSource(photo.url),
        fileName: `Potluck ${photo.id.slice(0, 8)}.jpg`,
        mimeType: 'image/jpeg',
      }),
    onSuccess: () => showToast('Photo saved', { tone: 'success' }),
    onError: handleImageError,
  });
  return (
    <IconButton
      icon={Download}
      label="Save photo"
      isDisabled={saveMutation.isPending}
      onPress={
        isOnline ? saveMutation.mutate : () => showToast(NO_CONNECTION_MESSAGE, { tone: 'danger' })
      }
    />
  );
}

export function PhotoActions({ eventId, photo }: { eventId: string; photo: Photo }) {
  const viewerParticipantId = useEventDetail().data?.viewerParticipantId;
  const { isPermitted } = useEventPermissions();
  const { getReportAction, getBlockAction, reportSheet } = useModerationActions(eventId);
  const deletion = useApiMutation('deletePhoto');
  const requestConfirmation = useConfirm();
  const reportOutcome = useOutcomeToast();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isOwnPhoto = photo.uploaderParticipantId === viewerParticipantId;

  async function deletePhoto() {
    const isConfirmed = await requestConfirmation({
      title: isOwnPhoto ? 'Delete your photo?' : `Delete ${photo.uploaderName}'s photo?`,
      message: "It will be removed from the album for everyone. This can't be undone.",
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await reportOutcome(
      deletion.mutateAsync({ params: { eventId, photoId: photo.id } }),
      'Photo deleted',
    );
  }

  return (
    <>
      <SavePhotoButton photo={photo} />
      {isPermitted(isOwnPhoto ? 'deleteOwnContent' : 'moderateContent') && (
        <IconButton
          icon={Trash}
          label="Delete photo"
          isDisabled={deletion.isPending}
          onPress={deletePhoto}
        />
      )}
      {!isOwnPhoto && (
        <IconButton icon={Ellipsis} label="Photo options" onPress={() => setIsMenuOpen(true)} />
      )}
      <ActionSheet
        title={`Photo by ${photo.uploaderName}`}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        actions={[
          getReportAction('photo', photo.id),
          getBlockAction({ id: photo.uploaderParticipantId, displayName: photo.uploaderName }),
        ]}
      />
      {reportSheet}
    </>
  );
}
