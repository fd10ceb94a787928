import { getServingCountPerUnit } from '@potluck/domain/item';
import { MAX_ITEM_QUANTITY, MAX_TEXT_LENGTH } from '@potluck/domain/limits';
import { formatQuantity } from '@potluck/domain/menu/item-text';
import { SPACING } from '@potluck/theme/tokens';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../ui/controls/icon-button';
import { Stepper } from '../../ui/forms/stepper';
import { TextField } from '../../ui/forms/text-field';
import type { DraftItem, DraftItemEdit } from './use-template-draft';

function describeDraftItem(item: DraftItem): string {
  const { quantityNeeded, unit, isAlreadyListed } = item;
  if (quantityNeeded === 0) return isAlreadyListed ? 'Already on the list' : 'Left out';
  const servingCount = quantityNeeded * getServingCountPerUnit(item);
  return unit
    ? `${formatQuantity(quantityNeeded, unit)}, for\u00A0${servingCount}`
    : `For ${servingCount}`;
}

export function TemplateItemRow({
  item,
  onEdit,
}: {
  item: DraftItem;
  onEdit: (edit: DraftItemEdit) => void;
}) {
  const [isRenaming, setIsRenaming] = useState(false);
  const name = item.name.trim() || item.templateName;
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <IconButton
          icon={Pencil}
          label={`Rename ${name}`}
          color={isRenaming ? 'accent' : 'borderStrong'}
          aria-expanded={isRenaming}
          onPress={() => setIsRenaming(!isRenaming)}
        />
        <View style={styles.stepper}>
          <Stepper
            label={name}
            description={describeDraftItem(item)}
            value={item.quantityNeeded}
            maximum={MAX_ITEM_QUANTITY}
            onChange={(quantityNeeded) => onEdit({ quantityNeeded })}
          />
        </View>
      </View>
      {isRenaming && (
        <TextField
          autoFocus
          selectTextOnFocus
          label="Name"
          value={item.name}
          placeholder={item.templateName}
          maxLength={MAX_TEXT_LENGTH.itemName}
          returnKeyType="done"
          onChangeText={(text) => onEdit({ name: text })}
          onSubmitEditing={() => setIsRenaming(false)}
          containerStyle={styles.nameField}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: SPACING.sm, paddingLeft: SPACING.xs, paddingRight: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  stepper: { flex: 1 },
  nameField: { padding: SPACING.sm },
});
