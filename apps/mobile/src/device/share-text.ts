import { Share } from 'react-native';

/** Opens the share sheet. A browser without one copies `text`, which the caller announces. */
export async function shareText(text: string): Promise<'shared' | 'copied' | 'dismissed'> {
  const { action } = await Share.share({ message: text });
  return action === Share.dismissedAction ? 'dismissed' : 'shared';
}
