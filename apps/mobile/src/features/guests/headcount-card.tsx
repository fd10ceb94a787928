import type { EventDetail } from '@potluck/contract/event-detail';
import { getEventPhase } from '@potluck/domain/event-phase';
import { computeHeadcount } from '@potluck/domain/headcount';
import { formatNeedCounts } from '@potluck/domain/menu/labels';
import { formatPartySize, formatPersonCount, RSVP_LABELS } from '@potluck/domain/participant-text';
import { SPACING } from '@potluck/theme/tokens';
import Leaf from 'lucide-react-native/icons/leaf';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../ui/feedback/badge';
import { Icon } from '../../ui/images/icon';
import { Card } from '../../ui/layout/card';
import { Text } from '../../ui/text';
import { RSVP_TONES } from '../rsvp/rsvp-tones';
import { GUEST_SECTION_ORDER } from './guest-list-entries';

/** Counts people in the heading and invitations in the badges. */
export function HeadcountCard({ detail, now }: { detail: EventDetail; now: Date }) {
  const headcount = computeHeadcount(detail.participants);
  const { going, maybe } = headcount;
  const hasEnded = detail.event.status === 'active' && getEventPhase(detail.event, now) === 'past';
  const breakdownText = [
    going.childCount > 0 && formatPartySize(going, ' · '),
    maybe.personCount > 0 && `maybe ${maybe.personCount} more`,
  ]
    .filter(Boolean)
    .join(' · ');
  const needsText = formatNeedCounts(detail.dietaryNeedTotals).join(' · ');

  return (
    <Card>
      <View aria-live="polite">
        <Text variant="title" headingLevel={2}>
          {formatPersonCount(going.personCount)} {hasEnded ? 'went' : 'going'}
        </Text>
        {breakdownText ? (
          <Text variant="caption" color="textMuted">
            {breakdownText}
          </Text>
        ) : null}
      </View>
      <View role="group" aria-label="Invitations" style={styles.badges}>
        {GUEST_SECTION_ORDER.filter((rsvp) => headcount[rsvp].invitationCount > 0).map((rsvp) => (
          <Badge
            key={rsvp}
            label={`${headcount[rsvp].invitationCount} ${RSVP_LABELS[rsvp]}`}
            tone={RSVP_TONES[rsvp]}
          />
        ))}
      </View>
      {needsText ? (
        <View style={styles.needs}>
          <Icon icon={Leaf} size={16} color="textMuted" />
          <Text variant="caption" color="textMuted" style={styles.needsText}>
            {needsText}
          </Text>
        </View>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  needs: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  needsText: { flex: 1 },
});
