import type { Photo } from '@potluck/contract/photos';
import type { Ref } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import { Gallery, type GalleryRefType, type VerticalPullOptions } from 'react-native-zoom-toolkit';
import { ViewerPhoto } from './viewer-photo';

const DISMISS_PULL_DISTANCE = 120;

interface PhotoGalleryProps {
  ref: Ref<GalleryRefType>;
  photos: Photo[];
  initialIndex: number;
  onIndexChange(index: number): void;
  onTap(): void;
  onDismiss(): void;
}

function renderPhoto(photo: Photo) {
  return <ViewerPhoto photo={photo} />;
}

/** Swipe to page, pinch or double-tap to zoom, and pull up or down to dismiss. */
export function PhotoGallery({ photos, onDismiss, ...galleryProps }: PhotoGalleryProps) {
  function handleVerticalPull({ translateY, released }: VerticalPullOptions) {
    'worklet';
    if (released && Math.abs(translateY) > DISMISS_PULL_DISTANCE) scheduleOnRN(onDismiss);
  }

  // On Android a modal is a separate window, which needs a gesture root of its own.
  return (
    <GestureHandlerRootView>
      <Gallery
        {...galleryProps}
        data={photos}
        keyExtractor={(photo) => photo.id}
        renderItem={renderPhoto}
        windowSize={3}
        gap={16}
        tapOnEdgeToItem={false}
        onVerticalPull={handleVerticalPull}
      />
    </GestureHandlerRootView>
  );
}
