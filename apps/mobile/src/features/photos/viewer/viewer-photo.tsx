import type { Photo } from '@potluck/contract/photos';
import { useWindowDimensions, View } from 'react-native';
import { PhotoImage } from '../photo-image';

/** The cached thumbnail lies under the full image, so the photo appears at once and offline. */
export function ViewerPhoto({ photo }: { photo: Photo }) {
  const windowSize = useWindowDimensions();
  const scale = Math.min(windowSize.width / photo.width, windowSize.height / photo.height);
  return (
    <View style={{ width: photo.width * scale, height: photo.height * scale, alignSelf: 'center' }}>
      <PhotoImage path={photo.thumbnailUrl} thumbhash={photo.thumbhash} />
      <PhotoImage path={photo.url} />
    </View>
  );
}
