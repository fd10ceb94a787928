import type { Photo } from '@potluck/contract/photos';
import { memo } from 'react';
import { View } from 'react-native';
import { Touchable } from '../../ui/controls/touchable';
import { PhotoImage } from './photo-image';
import { useTileStyles } from './tile-styles';

interface PhotoTileProps {
  photo: Photo;
  onOpen(photoId: string): void;
}

export const PhotoTile = memo(function PhotoTile({ photo, onOpen }: PhotoTileProps) {
  const tileStyles = useTileStyles();
  return (
    <View style={tileStyles.cell}>
      <Touchable
        aria-label={`Photo by ${photo.uploaderName}`}
        onPress={() => onOpen(photo.id)}
        style={tileStyles.tile}
      >
        <PhotoImage path={photo.thumbnailUrl} thumbhash={photo.thumbhash} />
      </Touchable>
    </View>
  );
});
