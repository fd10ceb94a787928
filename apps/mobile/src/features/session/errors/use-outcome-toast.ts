import { useToast } from '../../../ui/overlay/use-toast';
import { useErrorToast } from './use-error-toast';

/** The returned function shows how `request` settled, and resolves with whether it succeeded. */
export function useOutcomeToast() {
  const showToast = useToast();
  const showError = useErrorToast();
  return async function reportOutcome(
    request: Promise<unknown>,
    successMessage: string,
  ): Promise<boolean> {
    try {
      await request;
      showToast(successMessage, { tone: 'success' });
      return true;
    } catch (error) {
      showError(error);
      return false;
    }
  };
}
