import { isDiet, type DietaryNeed } from '@potluck/domain/dietary-needs';
import { formatNeedCoverage, formatUndeclaredMains } from '@potluck/domain/menu/coverage-text';
import { formatConjunction } from '@potluck/domain/menu/labels';
import type { NeedCoverage } from '@potluck/domain/menu/menu-coverage';
import { createItemForNeed, formatMainForNeed } from '@potluck/domain/menu/requested-need';
import { SPACING } from '@potluck/theme/tokens';
import Leaf from 'lucide-react-native/icons/leaf';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Utensils from 'lucide-react-native/icons/utensils';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { generateId } from '../../device/generate-id';
import { Button } from '../../ui/controls/button';
import { Banner } from '../../ui/feedback/banner';
import { Icon } from '../../ui/images/icon';
import { Text } from '../../ui/text';
import { useEnqueueWrite } from '../session/writes/use-enqueue-write';

/** A longer list is shortened to one row fewer, so that the items stay within reach. */
const MAX_UNCOLLAPSED_NEED_COUNT = 4;

function NeedGapBanner({ coverage, onAdd }: { coverage: NeedCoverage; onAdd: () => void }) {
  const { need, isRequested, tentativeDishNames } = coverage;
  const notes = [
    formatUndeclaredMains(coverage),
    isRequested && 'On the list, waiting for a cook',
    tentativeDishNames.length > 0 && `Maybe: ${formatConjunction(tentativeDishNames)}`,
  ].flatMap((note) => note || []);
  const addAction = {
    label: 'Add',
    accessibilityLabel: `Add a ${formatMainForNeed(need)}`,
    onPress: onAdd,
  };
  return (
    <Banner
      icon={isDiet(need) ? Leaf : TriangleAlert}
      message={formatNeedCoverage(coverage)}
      action={isRequested ? undefined : addAction}
    >
      {notes.map((note) => (
        <Text key={note} variant="small" color="warning">
          {note}
        </Text>
      ))}
    </Banner>
  );
}

/** Deliberately neutral: it repeats a cook's declaration and must not read as "safe". */
function CoveredNeedRow({ coverage }: { coverage: NeedCoverage }) {
  return (
    <View style={styles.coveredRow}>
      <Icon icon={Utensils} size={18} color="textMuted" />
      <Text variant="caption" color="textMuted" style={styles.coveredText}>
        {formatNeedCoverage(coverage)}
      </Text>
    </View>
  );
}

/** Gaps come first. */
export function NeedCoverageList({ eventId, needs }: { eventId: string; needs: NeedCoverage[] }) {
  const enqueueWrite = useEnqueueWrite();
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible = needs.length > MAX_UNCOLLAPSED_NEED_COUNT;
  const visibleNeeds = [...needs]
    .sort((left, right) => Number(left.isCovered) - Number(right.isCovered))
    .slice(0, isCollapsible && !isExpanded ? MAX_UNCOLLAPSED_NEED_COUNT - 1 : undefined);

  function addItemForNeed(need: DietaryNeed) {
    void enqueueWrite('createItem', {
      params: { eventId },
      body: { id: generateId(), ...createItemForNeed(need) },
    });
  }

  return (
    <>
      {visibleNeeds.map((coverage) =>
        coverage.isCovered ? (
          <CoveredNeedRow key={coverage.need} coverage={coverage} />
        ) : (
          <NeedGapBanner
            key={coverage.need}
            coverage={coverage}
            onAdd={() => addItemForNeed(coverage.need)}
          />
        ),
      )}
      {isCollapsible && (
        <Button
          variant="plain"
          size="small"
          label={isExpanded ? 'Show fewer' : `Show all ${needs.length} dietary needs`}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  coveredRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
  coveredText: { flex: 1 },
});
