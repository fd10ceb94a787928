import { useMemo } from 'react';
import {
  useAuthenticatedSourceBuilder,
  type AuthenticatedSource,
} from './use-authenticated-source-builder';

export function useImageSource(path: string | null | undefined): AuthenticatedSource | undefined {
  const buildSource = useAuthenticatedSourceBuilder();
  return useMemo(() => (path ? buildSource(path) : undefined), [buildSource, path]);
}
