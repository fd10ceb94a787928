import pLimit from 'p-limit';
import type { PickedImage } from '../../../device/images/image-adapter';

const copyTasksByFileId = new Map<string, Promise<void>>();
const runSerially = pLimit(1);

/** Copies run one at a time, which bounds memory. A failure shows later, as a missing stored image. */
export function scheduleImageCopy(fileId: string, { storeFile }: PickedImage): void {
  const finishTask = () => void copyTasksByFileId.delete(fileId);
  copyTasksByFileId.set(fileId, runSerially(storeFile, fileId).then(finishTask, finishTask));
}

export async function waitForImageCopy(fileId: string): Promise<void> {
  await copyTasksByFileId.get(fileId);
}
