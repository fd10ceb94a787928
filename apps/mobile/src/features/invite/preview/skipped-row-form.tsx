import type { SkippedRow } from '@potluck/domain/guest-list/classify-guest-rows';
import { SPACING } from '@potluck/theme/tokens';
import { View } from 'react-native';
import { ManualEntryFields } from '../manual-entry-fields';
import type { InviteeSelection } from '../use-invitee-selection';
import { useManualEntry } from '../use-manual-entry';

interface SkippedRowFormProps {
  row: SkippedRow;
  selection: InviteeSelection;
  onAdded: () => void;
}

export function SkippedRowForm({
  row: { contactName, phoneInput },
  selection,
  onAdded,
}: SkippedRowFormProps) {
  const manualEntry = useManualEntry(selection, { contactName, phoneInput });
  return (
    <View style={{ gap: SPACING.md, padding: SPACING.lg }}>
      <ManualEntryFields
        manualEntry={manualEntry}
        autoFocusedField={phoneInput ? 'phoneInput' : 'contactName'}
        onAdded={onAdded}
      />
    </View>
  );
}
