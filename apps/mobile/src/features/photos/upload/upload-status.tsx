import { SPACING } from '@potluck/theme/tokens';
import { router } from 'expo-router';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { ScrollView, StyleSheet } from 'react-native';
import { Banner } from '../../../ui/feedback/banner';
import { useIsOnline } from '../../session/use-is-online';
import { formatPhotoCount } from '../format-photo-count';
import { RejectedUploads } from './rejected-uploads';
import { usePhotoOutbox } from './use-photo-outbox';

/** The unfinished uploads of every event, including one whose album the user can no longer open. */
export function UploadStatus() {
  const { uploads } = usePhotoOutbox();
  const isOnline = useIsOnline();
  if (uploads.every(({ status }) => status === 'acknowledged')) return null;

  const pendingUploads = uploads.filter(({ status }) => status === 'pending');
  const pendingText = formatPhotoCount(pendingUploads.length);
  const eventId = pendingUploads[0]?.eventId;
  return (
    <ScrollView scrollsToTop={false} style={styles.list} contentContainerStyle={styles.content}>
      {eventId && (
        <Banner
          tone="accent"
          icon={CloudUpload}
          message={
            isOnline
              ? `${pendingText} to go. Keep Potluck open.`
              : `${pendingText} waiting to upload`
          }
          action={{
            label: 'View',
            accessibilityLabel: 'View uploads',
            onPress: () => router.push(`/events/${eventId}/photos`),
          }}
        />
      )}
      <RejectedUploads />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 0, maxHeight: 180 },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
