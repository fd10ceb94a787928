import type { Photo } from '@potluck/contract/photos';
import { DARK_COLORS } from '@potluck/theme/tokens';
import { StatusBar } from 'expo-status-bar';
import { lazy, Suspense, useEffect, useMemo, useReducer, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import type { GalleryRefType } from 'react-native-zoom-toolkit';
import { ModalLayer } from '../../../ui/overlay/modal-layer';
import { ThemeContext, useTheme, type Theme } from '../../../ui/theme';
import { useArrowKeys } from './use-arrow-keys';
import { useHistoryEntry } from './use-history-entry';
import { useViewerPosition } from './use-viewer-position';
import { ViewerControls } from './viewer-controls';
import { ViewerPhoto } from './viewer-photo';

// The gesture and animation libraries are large, so a browser loads them with the first photo.
const PhotoGallery = lazy(async () => ({
  default: (await import('./photo-gallery')).PhotoGallery,
}));

interface PhotoViewerProps {
  eventId: string;
  photos: Photo[];
  initialPhotoId: string;
  onClose(): void;
}

export function PhotoViewer({
  eventId,
  photos: albumPhotos,
  initialPhotoId,
  onClose,
}: PhotoViewerProps) {
  const { photos, index, setIndex } = useViewerPosition(albumPhotos, initialPhotoId);
  const [areControlsVisible, toggleControls] = useReducer((areVisible) => !areVisible, true);
  const containerRef = useRef<View>(null);
  const galleryRef = useRef<GalleryRefType>(null);
  const theme = useTheme();
  const darkTheme = useMemo<Theme>(
    () => ({ ...theme, colorScheme: 'dark', colors: DARK_COLORS }),
    [theme],
  );
  const photo = photos[index];

  function moveIndex(offset: number) {
    if (!photos[index + offset]) return;
    setIndex(index + offset);
    galleryRef.current?.setIndex(index + offset);
  }
  useArrowKeys(containerRef, moveIndex);
  useHistoryEntry(onClose);

  useEffect(() => {
    if (!photo) onClose();
  }, [photo, onClose]);
  if (!photo) return null;

  return (
    <ThemeContext value={darkTheme}>
      <ModalLayer label="Photo viewer" onClose={onClose}>
        <StatusBar style="light" />
        <View ref={containerRef} style={styles.container}>
          <View
            accessible
            role="img"
            aria-label={`Photo by ${photo.uploaderName}`}
            style={styles.container}
          >
            <Suspense fallback={<ViewerPhoto photo={photo} />}>
              {/* The gallery tracks an index, which a deletion invalidates. */}
              <PhotoGallery
                key={photos.length}
                ref={galleryRef}
                photos={photos}
                initialIndex={index}
                onIndexChange={setIndex}
                onTap={toggleControls}
                onDismiss={onClose}
              />
            </Suspense>
          </View>
          {areControlsVisible && (
            <ViewerControls
              eventId={eventId}
              photo={photo}
              index={index}
              photoCount={photos.length}
              onMove={moveIndex}
              onClose={onClose}
            />
          )}
        </View>
      </ModalLayer>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: DARK_COLORS.background,
  },
});
