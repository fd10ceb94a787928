import { buildEndpointPath } from '@potluck/contract/endpoint';
import { photoEndpoints, type Photo } from '@potluck/contract/photos';
import { buildFileName } from '@potluck/domain/file-name';
import { SPACING } from '@potluck/theme/tokens';
import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import { StyleSheet, View } from 'react-native';
import { downloadFile } from '../../device/files/download-file';
import { Button } from '../../ui/controls/button';
import { useToast } from '../../ui/overlay/use-toast';
import { Text } from '../../ui/text';
import { NO_CONNECTION_MESSAGE } from '../session/errors/error-messages';
import { useAuthenticatedSourceBuilder } from '../session/reads/use-authenticated-source-builder';
import { useEventDetail } from '../session/reads/use-event-detail';
import { useIsOnline } from '../session/use-is-online';
import { formatPhotoCount } from './format-photo-count';

export function AlbumSummary({ eventId, photos }: { eventId: string; photos: Photo[] }) {
  const eventName = useEventDetail().data?.event.name ?? '';
  const buildSource = useAuthenticatedSourceBuilder();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const download = useMutation({
    mutationFn: () =>
      downloadFile({
        ...buildSource(buildEndpointPath(photoEndpoints.getPhotoArchive, { eventId })),
        fileName: buildFileName(eventName, 'zip'),
        mimeType: 'application/zip',
      }),
    onError: () => showToast("Couldn't download the album. Please try again.", { tone: 'danger' }),
  });
  const uploaderCount = new Set(photos.map((photo) => photo.uploaderParticipantId)).size;

  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <Text variant="heading" headingLevel={2}>
          {formatPhotoCount(photos.length)}
        </Text>
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          From {uploaderCount > 1 ? `${uploaderCount} people` : photos[0]?.uploaderName}
        </Text>
      </View>
      <Button
        label="Download all"
        icon={Download}
        variant="secondary"
        size="small"
        isLoading={download.isPending}
        onPress={
          isOnline ? download.mutate : () => showToast(NO_CONNECTION_MESSAGE, { tone: 'danger' })
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  texts: { flex: 1, minWidth: 104 },
});
