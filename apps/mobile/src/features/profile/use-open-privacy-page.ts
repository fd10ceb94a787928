import { PRIVACY_PAGE_PATH } from '@potluck/contract/profile';
import { useOpenUrl } from '../../ui/use-open-url';
import { useApiClient } from '../session/use-api-client';

export function useOpenPrivacyPage(): () => void {
  const apiClient = useApiClient();
  const openUrl = useOpenUrl();
  return () => openUrl(apiClient.buildUrl(PRIVACY_PAGE_PATH));
}
