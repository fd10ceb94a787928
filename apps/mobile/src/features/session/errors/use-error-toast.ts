import { useToast } from '../../../ui/overlay/use-toast';
import { getErrorMessage } from './error-messages';

/** Reports a failed action that has no form in which to show the error. */
export function useErrorToast(): (error: unknown) => void {
  const showToast = useToast();
  return (error) => showToast(getErrorMessage(error), { tone: 'danger' });
}
