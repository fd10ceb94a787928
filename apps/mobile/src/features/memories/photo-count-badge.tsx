import ImagePlus from 'lucide-react-native/icons/image-plus';
import Images from 'lucide-react-native/icons/images';
import type { StyleProp, ViewStyle } from 'react-native';
import { Badge } from '../../ui/feedback/badge';
import { formatPhotoCount } from '../photos/format-photo-count';

export function PhotoCountBadge({
  photoCount,
  style,
}: {
  photoCount: number;
  style?: StyleProp<ViewStyle>;
}) {
  return photoCount > 0 ? (
    <Badge tone="accent" icon={Images} label={formatPhotoCount(photoCount)} style={style} />
  ) : (
    <Badge icon={ImagePlus} label="No photos yet" style={style} />
  );
}
