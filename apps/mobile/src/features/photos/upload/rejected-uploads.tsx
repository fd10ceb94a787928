import { getErrorResponseMessage } from '@potluck/contract/error-wording';
import { groupByKey } from '@potluck/domain/group-by-key';
import ImageOff from 'lucide-react-native/icons/image-off';
import { Banner } from '../../../ui/feedback/banner';
import { formatFileNames } from './format-file-names';
import { usePhotoOutbox } from './use-photo-outbox';

const MISSING_FILE_MESSAGE = 'The app closed or ran out of space too soon. Please choose again.';

/** One banner per cause, for `eventId` or every event. It names its files and stays until dismissed. */
export function RejectedUploads({ eventId }: { eventId?: string }) {
  const { outbox, uploads } = usePhotoOutbox();
  const rejections = uploads.flatMap(({ error, ...upload }) =>
    error && (!eventId || upload.eventId === eventId) ? { ...upload, error } : [],
  );
  const uploadsByMessage = groupByKey(rejections, ({ error }) =>
    error.code === 'NOT_FOUND' ? MISSING_FILE_MESSAGE : getErrorResponseMessage(error),
  );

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
