import { formatCallingCode, PHONE_REGIONS, type PhoneRegion } from '@potluck/domain/phone-regions';
import { MIN_TOUCH_TARGET, SPACING } from '@potluck/theme/tokens';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { Touchable } from '../../ui/controls/touchable';
import { Icon } from '../../ui/images/icon';
import { PickerSheet, type PickerOption } from '../../ui/overlay/picker-sheet';
import { Text } from '../../ui/text';
import { createThemedStyles } from '../../ui/theme';
import { getCountryKeywords, getCountryName } from './countries';

/** Lists `selectedRegion` first, then the other regions by name. */
function listCountryOptions(selectedRegion: PhoneRegion): PickerOption<PhoneRegion>[] {
  const collator = new Intl.Collator('en');
  const otherRegions = PHONE_REGIONS.filter((region) => region !== selectedRegion).sort(
    (first, second) => collator.compare(getCountryName(first), getCountryName(second)),
  );
  return [selectedRegion, ...otherRegions].map((region) => ({
    value: region,
    label: getCountryName(region),
    detail: formatCallingCode(region),
    keywords: getCountryKeywords(region),
  }));
}

interface CountryPickerProps {
  region: PhoneRegion;
  onChange: (region: PhoneRegion) => void;
}

/** The `leading` element of a phone number field. */
export function CountryPicker({ region, onChange }: CountryPickerProps) {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const label = `${region} ${formatCallingCode(region)}`;
  return (
    <>
      <Touchable
        aria-label={`Country: ${getCountryName(region)}, ${label}`}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Text variant="bodyStrong">{label}</Text>
        <Icon icon={ChevronDown} size={16} color="textMuted" />
      </Touchable>
      {isOpen && (
        <PickerSheet
          title="Country"
          searchLabel="Search countries"
          options={listCountryOptions(region)}
          selectedValue={region}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: SPACING.xs,
    minHeight: MIN_TOUCH_TARGET,
    paddingRight: SPACING.md,
    marginRight: SPACING.xs,
    borderRightWidth: 1,
    borderColor: colors.border,
  },
}));
