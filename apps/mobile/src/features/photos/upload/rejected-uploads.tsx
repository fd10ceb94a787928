import { getErrorResponseMessage } from '@potluck/contract/error-wording';
import ImageOff from 'lucide-react-native/icons/image-off';
import { Banner } from '../../../ui/banner';
import type { PhotoUpload } from './photo-outbox';
import { usePhotoOutbox } from './use-photo-outbox';
import { formatFileNames } from './format-file-names';

/** One banner per cause, which names its files and stays until it is dismissed. */
export function RejectedUploads({ eventId }: { eventId: string }) {
  const { outbox, uploads } = usePhotoOutbox();
  const uploadsByMessage = new Map<string, PhotoUpload[]>();
  for (const upload of uploads) {
    if (upload.eventId !== eventId || !upload.error) continue;
    const message = getErrorResponseMessage(upload.error);
    uploadsByMessage.set(message, [...(uploadsByMessage.get(message) ?? []), upload]);
  }

  return [...uploadsByMessage].map(([message, rejectedUploads]) => (
    <Banner
      key={message}
      tone="danger"
      icon={ImageOff}
      title={`Couldn't add ${formatFileNames(rejectedUploads.map(({ write }) => write.fileName))}`}
      message={message}
      onDismiss={() =>
        void outbox.removeEntries((entry) => rejectedUploads.some(({ id }) => id === entry.id))
      }
    />
  ));
}
