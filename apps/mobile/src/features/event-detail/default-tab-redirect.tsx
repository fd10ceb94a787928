import { getEventPhase } from '@potluck/domain/event-phase';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useTabSelection } from '../navigation/tab-navigator';
import { useEventDetail } from '../session/reads/use-event-detail';
import { useNow } from '../session/use-now';

export function DefaultTabRedirect() {
  const { selectTab } = useTabSelection();
  const event = useEventDetail().data?.event;
  const now = useNow();
  const tabName = event && getEventPhase(event, now) === 'past' ? 'photos' : 'guests';
  useFocusEffect(useCallback(() => selectTab(tabName), [selectTab, tabName]));
  return null;
}
