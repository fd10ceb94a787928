import { SPACING } from '@potluck/theme/tokens';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDeviceAdapters } from '../../../device/device-adapters';
import { ProgressBar } from '../../../ui/feedback/progress-bar';
import { FillImage } from '../../../ui/images/fill-image';
import { Icon } from '../../../ui/images/icon';
import { useTileStyles } from '../tile-styles';
import { waitForImageCopy } from './image-copy-queue';
import type { PhotoUpload } from './photo-outbox';
import { useSentFraction } from './use-sent-fraction';

/** Shows nothing for a file that the device cannot decode. */
function StoredImagePreview({ fileId }: { fileId: string }) {
  const { images } = useDeviceAdapters();
  const [uri, setUri] = useState<string>();
  useEffect(() => {
    const previewPromise = waitForImageCopy(fileId)
      .then(() => images.createPreview(fileId))
      .catch(() => undefined);
    void previewPromise.then((preview) => setUri(preview?.uri));
    return () => void previewPromise.then((preview) => preview?.releaseUri());
  }, [images, fileId]);

  if (!uri) return null;
  return <FillImage source={{ uri }} isCached={false} opacity={0.4} />;
}

export function UploadTile({ upload }: { upload: PhotoUpload }) {
  const tileStyles = useTileStyles();
  const sentFraction = useSentFraction(upload);
  const { fileId, fileName } = upload.write;
  return (
    <View style={tileStyles.cell}>
      <View style={[tileStyles.tile, styles.centered]}>
        <StoredImagePreview key={fileId} fileId={fileId} />
        <Icon icon={CloudUpload} size={28} />
        <ProgressBar
          label={`Uploading ${fileName}`}
          fraction={sentFraction ?? 0}
          style={styles.progressBar}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  progressBar: { position: 'absolute', left: SPACING.sm, right: SPACING.sm, bottom: SPACING.sm },
});
