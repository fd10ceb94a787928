import { SPACING } from '@potluck/theme/tokens';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../ui/controls/button';
import { ProgressBar } from '../../../ui/feedback/progress-bar';
import { Card } from '../../../ui/layout/card';
import { useConfirm } from '../../../ui/overlay/use-confirm';
import { Text } from '../../../ui/text';
import { useIsOnline } from '../../session/use-is-online';
import { formatPhotoCount } from '../format-photo-count';
import type { PhotoUpload } from './photo-outbox';
import { usePhotoOutbox } from './use-photo-outbox';
import { useSentFraction } from './use-sent-fraction';

interface UploadProgressCardProps {
  currentUpload: PhotoUpload;
  pendingUploads: PhotoUpload[];
}

function countBatchFiles(uploads: PhotoUpload[]): number {
  const fileCountsByBatch = new Map(
    uploads.map(({ write }) => [write.batch.id, write.batch.fileCount]),
  );
  return [...fileCountsByBatch.values()].reduce((sum, fileCount) => sum + fileCount, 0);
}

export function UploadProgressCard({ currentUpload, pendingUploads }: UploadProgressCardProps) {
  const { outbox } = usePhotoOutbox();
  const requestConfirmation = useConfirm();
  const isOnline = useIsOnline();
  const sentFraction = useSentFraction(currentUpload);
  const { fileIndex } = currentUpload.write.batch;
  const fileCount = countBatchFiles(pendingUploads);
  const pendingText = formatPhotoCount(pendingUploads.length);

  function describeStatus(): { title: string; detail?: string } {
    if (!isOnline)
      return {
        title: 'Waiting for connection',
        detail: `${pendingText} will upload when you're back online.`,
      };
    if (currentUpload.failedAttemptCount > 0 && sentFraction === undefined) {
      return {
        title: "Photos can't be saved right now",
        detail: `We'll keep ${pendingText} here and try again.`,
      };
    }
    return { title: `Uploading ${fileIndex + 1} of ${fileCount}` };
  }

  async function cancelUploads() {
    const isConfirmed = await requestConfirmation({
      title: 'Stop uploading?',
      message: `${pendingText} won't be added to the album.`,
      confirmLabel: 'Stop uploading',
      cancelLabel: 'Keep uploading',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await outbox.removeEntries(
      ({ eventId, status }) => eventId === currentUpload.eventId && status === 'pending',
    );
  }

  const { title, detail } = describeStatus();
  return (
    <Card style={styles.card}>
      <View style={styles.status}>
        <Text variant="bodyStrong" aria-live="polite">
          {title}
        </Text>
        {detail && (
          <Text variant="caption" color="textMuted">
            {detail}
          </Text>
        )}
        <ProgressBar
          label="Upload progress"
          fraction={(fileIndex + (sentFraction ?? 0)) / fileCount}
          style={styles.progressBar}
        />
      </View>
      <Button label="Stop" variant="tonal" size="small" onPress={cancelUploads} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  status: { flex: 1 },
  progressBar: { marginTop: SPACING.sm },
});
