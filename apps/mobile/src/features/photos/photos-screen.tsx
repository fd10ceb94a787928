import type { Photo } from '@potluck/contract/photos';
import { SPACING } from '@potluck/theme/tokens';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { buildAlbumQuery } from '../../sync/cache/album-query';
import { isEntryApplicable } from '../../sync/outbox/outbox-entry';
import { FloatingActionButton } from '../../ui/controls/floating-action-button';
import { EventTabList } from '../event-detail/event-tab-list';
import { useApiClient } from '../session/use-api-client';
import { useEventId } from '../session/reads/use-event-id';
import { useEventPermissions } from '../session/reads/use-event-permissions';
import { AlbumPlaceholder } from './album-placeholder';
import { AlbumSummary } from './album-summary';
import { ImageOriginSheet } from './image-origin-sheet';
import { PhotoTile } from './photo-tile';
import { GRID_COLUMN_COUNT, TILE_MARGIN } from './tile-styles';
import type { PhotoUpload } from './upload/photo-outbox';
import { RejectedUploads } from './upload/rejected-uploads';
import { UploadProgressCard } from './upload/upload-progress-card';
import { UploadTile } from './upload/upload-tile';
import { useAddPhotos } from './upload/use-add-photos';
import { usePhotoOutbox } from './upload/use-photo-outbox';
import { PhotoViewer } from './viewer/photo-viewer';

const NO_PHOTOS: Photo[] = [];

export function PhotosScreen() {
  const eventId = useEventId();
  const { isPermitted } = useEventPermissions();
  // The tab is mounted while hidden, when the album would only spend the user's data.
  const query = useQuery({ ...buildAlbumQuery(useApiClient(), eventId), enabled: useIsFocused() });
  const { photos = NO_PHOTOS, eventVersion = 0 } = query.data ?? {};
  const { uploads } = usePhotoOutbox();
  const addPhotos = useAddPhotos(eventId);
  const [isOriginSheetOpen, setIsOriginSheetOpen] = useState(false);
  const [openedPhotoId, setOpenedPhotoId] = useState<string | null>(null);

  const pendingUploads = uploads.filter(
    (upload) => upload.eventId === eventId && upload.status === 'pending',
  );
  // The last file of the queue comes first, so a finished upload keeps its position in the grid.
  const tiles = useMemo<(PhotoUpload | Photo)[]>(
    () => [
      ...uploads
        .filter((upload) => upload.eventId === eventId && isEntryApplicable(upload, eventVersion))
        .reverse(),
      ...photos,
    ],
    [uploads, photos, eventId, eventVersion],
  );

  return (
    <>
      <EventTabList
        data={tiles}
        numColumns={GRID_COLUMN_COUNT}
        horizontalPadding={SPACING.lg - TILE_MARGIN}
        keyExtractor={(tile) => tile.id}
        getItemType={(tile) => ('write' in tile ? 'upload' : 'photo')}
        renderItem={({ item: tile }) =>
          'write' in tile ? (
            <UploadTile upload={tile} />
          ) : (
            <PhotoTile photo={tile} onOpen={setOpenedPhotoId} />
          )
        }
        ListHeaderComponent={
          <View style={styles.header}>
            <RejectedUploads eventId={eventId} />
            {pendingUploads[0] && (
              <UploadProgressCard
                currentUpload={pendingUploads[0]}
                pendingUploads={pendingUploads}
              />
            )}
            {photos.length > 0 && <AlbumSummary eventId={eventId} photos={photos} />}
          </View>
        }
        ListEmptyComponent={<AlbumPlaceholder query={query} />}
      />
      {isPermitted('uploadPhoto') && (
        <FloatingActionButton
          label="Add photos"
          icon={ImagePlus}
          onPress={() => setIsOriginSheetOpen(true)}
        />
      )}
      <ImageOriginSheet
        title="Add photos"
        subtitle="Everyone in this event will see them. Locations are removed."
        isOpen={isOriginSheetOpen}
        onClose={() => setIsOriginSheetOpen(false)}
        onSelect={addPhotos}
      />
      {openedPhotoId && (
        <PhotoViewer
          eventId={eventId}
          photos={photos}
          initialPhotoId={openedPhotoId}
          onClose={() => setOpenedPhotoId(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, marginHorizontal: TILE_MARGIN, marginBottom: SPACING.md },
});
