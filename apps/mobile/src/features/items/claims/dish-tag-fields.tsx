import type { SetItemClaimInput } from '@potluck/contract/items';
import {
  ALLERGEN_DECLARATION_VALUES,
  DIETS,
  type Allergen,
  type AllergenDeclaration,
} from '@potluck/domain/dietary-needs';
import {
  ALLERGEN_DECLARATION_LABELS,
  DIETARY_NEED_LABELS,
  formatAllergens,
} from '@potluck/domain/menu/labels';
import { SPACING } from '@potluck/theme/tokens';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../ui/controls/chip';
import { MultipleChoiceGroup } from '../../../ui/forms/choice-group';
import { Field } from '../../../ui/forms/field';
import { Text } from '../../../ui/text';

const DIET_OPTIONS = DIETS.map((diet) => ({ value: diet, label: DIETARY_NEED_LABELS[diet] }));

interface ClaimFieldProps {
  control: Control<SetItemClaimInput>;
}

export function DietField({ control }: ClaimFieldProps) {
  const { field } = useController({ control, name: 'suitableDiets' });
  return (
    <MultipleChoiceGroup
      label="Diets it suits"
      options={DIET_OPTIONS}
      values={field.value ?? []}
      onChange={field.onChange}
    />
  );
}

export function AllergenField({
  control,
  label,
  allergens,
}: ClaimFieldProps & { label: string; allergens: Allergen[] }) {
  const { field } = useController({ control, name: 'allergenDeclarations' });
  if (allergens.length === 0) return null;

  function toggleDeclaration(allergen: Allergen, declaration: AllergenDeclaration) {
    const { [allergen]: previousDeclaration, ...otherDeclarations } = field.value ?? {};
    field.onChange(
      previousDeclaration === declaration
        ? otherDeclarations
        : { ...otherDeclarations, [allergen]: declaration },
    );
  }

  return (
    <Field label={label} hint="Not sure? Leave it, and it shows as not stated.">
      {allergens.map((allergen) => (
        <View key={allergen} style={styles.row}>
          <Text style={styles.name}>{DIETARY_NEED_LABELS[allergen]}</Text>
          <View style={styles.choices}>
            {ALLERGEN_DECLARATION_VALUES.map((declaration) => (
              <Chip
                key={declaration}
                label={ALLERGEN_DECLARATION_LABELS[declaration]}
                aria-label={`${ALLERGEN_DECLARATION_LABELS[declaration]} ${formatAllergens([allergen])}`}
                isSelected={field.value?.[allergen] === declaration}
                onPress={() => toggleDeclaration(allergen, declaration)}
              />
            ))}
          </View>
        </View>
      ))}
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.xs },
  // A common minimum width makes all rows wrap together on a narrow screen.
  name: { flexGrow: 1, minWidth: 76 },
  choices: { flexDirection: 'row', flexWrap: 'wrap', maxWidth: '100%', gap: SPACING.sm },
});
