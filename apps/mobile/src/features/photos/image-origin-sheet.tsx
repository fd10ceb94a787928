import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import type { ImageOrigin } from '../../device/images/image-adapter';
import { ActionSheet, type SheetAction } from '../../ui/overlay/action-sheet';
import type { SheetProps } from '../../ui/overlay/sheet';

interface ImageOriginSheetProps extends Pick<
  SheetProps,
  'isOpen' | 'onClose' | 'title' | 'subtitle'
> {
  onSelect(origin: ImageOrigin): void;
  additionalAction?: SheetAction | null;
}

export function ImageOriginSheet({
  onSelect,
  additionalAction,
  ...sheetProps
}: ImageOriginSheetProps) {
  return (
    <ActionSheet
      {...sheetProps}
      actions={[
        { label: 'Choose from library', icon: Images, onPress: () => onSelect('library') },
        { label: 'Take a photo', icon: Camera, onPress: () => onSelect('camera') },
        additionalAction,
      ]}
    />
  );
}
