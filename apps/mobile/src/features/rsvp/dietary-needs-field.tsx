import type { DietaryNeed, DietaryNeedCounts } from '@potluck/domain/dietary-needs';
import { DIETARY_NEED_LABELS } from '@potluck/domain/menu/labels';
import { SPACING } from '@potluck/theme/tokens';
import { StyleSheet, View } from 'react-native';
import { MultipleChoiceGroup } from '../../ui/forms/choice-group';
import { Stepper } from '../../ui/forms/stepper';
import { Card } from '../../ui/layout/card';

interface DietaryNeedsFieldProps {
  label: string;
  needs: readonly DietaryNeed[];
  needCounts: DietaryNeedCounts;
  personCount: number;
  onChange: (needCounts: DietaryNeedCounts) => void;
}

/** Edits the counts of `needs` and leaves the other entries of `needCounts` unchanged. */
export function DietaryNeedsField({
  label,
  needs,
  needCounts,
  personCount,
  onChange,
}: DietaryNeedsFieldProps) {
  const selectedNeeds = needs.filter((need) => needCounts[need]);

  function selectNeeds(nextNeeds: DietaryNeed[]) {
    const nextCounts = { ...needCounts };
    for (const need of needs) {
      if (nextNeeds.includes(need)) nextCounts[need] ??= 1;
      else delete nextCounts[need];
    }
    onChange(nextCounts);
  }

  return (
    <View style={styles.field}>
      <MultipleChoiceGroup
        label={label}
        options={needs.map((need) => ({ value: need, label: DIETARY_NEED_LABELS[need] }))}
        values={selectedNeeds}
        onChange={selectNeeds}
      />
      {personCount > 1 && selectedNeeds.length > 0 && (
        <Card>
          {selectedNeeds.map((need) => (
            <Stepper
              key={need}
              label={DIETARY_NEED_LABELS[need]}
              description={`Out of ${personCount} people`}
              value={needCounts[need] ?? 1}
              minimum={1}
              maximum={personCount}
              onChange={(needCount) => onChange({ ...needCounts, [need]: needCount })}
            />
          ))}
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACING.md } });
