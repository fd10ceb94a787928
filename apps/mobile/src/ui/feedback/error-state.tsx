import CloudOff from 'lucide-react-native/icons/cloud-off';
import { EmptyState } from './empty-state';

interface ErrorStateProps {
  title?: string;
  message: string;
  headingLevel?: 1 | 2;
  onRetry?: () => void;
}

export function ErrorState({ title = "That didn't load", onRetry, ...textProps }: ErrorStateProps) {
  return (
    <EmptyState
      icon={CloudOff}
      tone="warning"
      title={title}
      action={onRetry && { label: 'Try again', variant: 'secondary', onPress: onRetry }}
      {...textProps}
    />
  );
}
