import type { PickedImage } from '../../../device/images/image-adapter';

const copyTasksByFileId = new Map<string, Promise<void>>();
let lastCopyTask: Promise<void> = Promise.resolve();

/** Copies run one at a time, which bounds memory. A failure shows later, as a missing stored image. */
export function scheduleImageCopy(fileId: string, { storeFile }: PickedImage): void {
  const finishTask = () => void copyTasksByFileId.delete(fileId);
  lastCopyTask = lastCopyTask.then(() => storeFile(fileId)).then(finishTask, finishTask);
  copyTasksByFileId.set(fileId, lastCopyTask);
}

export async function waitForImageCopy(fileId: string): Promise<void> {
  await copyTasksByFileId.get(fileId);
}
