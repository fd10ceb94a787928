import { useConfirm } from '../../ui/overlay/use-confirm';
import { useErrorToast } from '../session/errors/use-error-toast';
import { useSyncClient } from '../session/sync-client-context';
import { useSession } from '../session/use-session';

const CONFIRMATIONS = {
  signOut: {
    title: 'Sign out?',
    message: 'Your events stay in your account. Drafts on this device are removed.',
  },
  signOutEverywhere: {
    title: 'Sign out everywhere?',
    message: "You'll be signed out on every phone and browser, including this one.",
  },
};

function formatUnsentWriteWarning(unsentWriteCount: number): string {
  const subject =
    unsentWriteCount === 1 ? "1 change hasn't" : `${unsentWriteCount} changes haven't`;
  return `${subject} been sent yet and will be lost.`;
}

/** Returns a function that asks for confirmation and then signs out. */
export function useSignOut(): (method: keyof typeof CONFIRMATIONS) => Promise<void> {
  const session = useSession();
  const { outboxes } = useSyncClient();
  const requestConfirmation = useConfirm();
  const showError = useErrorToast();

  return async (method) => {
    const { title, message } = CONFIRMATIONS[method];
    const unsentWriteCount = outboxes.pendingEntryCount.getValue();
    const hasUnsentWrites = unsentWriteCount > 0;
    const isConfirmed = await requestConfirmation({
      title,
      message: hasUnsentWrites
        ? `${formatUnsentWriteWarning(unsentWriteCount)} ${message}`
        : message,
      confirmLabel: hasUnsentWrites ? 'Sign out anyway' : 'Sign out',
      isDestructive: hasUnsentWrites,
    });
    if (!isConfirmed) return;
    await session[method]().catch(showError);
  };
}
