import type { Photo } from '@potluck/contract/photos';
import { useMemo, useState } from 'react';

/**
 * Keeps the viewer on its photo while the album changes. Photos that arrive later stay out, and a
 * deleted photo gives way to its neighbour.
 */
export function useViewerPosition(albumPhotos: Photo[], initialPhotoId: string) {
  const [maxSequenceNumber] = useState(albumPhotos[0]?.sequenceNumber ?? 0);
  const photos = useMemo(
    () => albumPhotos.filter((photo) => photo.sequenceNumber <= maxSequenceNumber),
    [albumPhotos, maxSequenceNumber],
  );
  const [sequenceNumber, setSequenceNumber] = useState(
    photos.find((photo) => photo.id === initialPhotoId)?.sequenceNumber ?? maxSequenceNumber,
  );
  const matchIndex = photos.findIndex((photo) => photo.sequenceNumber <= sequenceNumber);
  return {
    photos,
    index: matchIndex === -1 ? photos.length - 1 : matchIndex,
    setIndex: (index: number) => setSequenceNumber(photos[index]?.sequenceNumber ?? sequenceNumber),
  };
}
