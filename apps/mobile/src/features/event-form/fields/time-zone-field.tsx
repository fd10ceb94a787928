import { getDeviceTimeZone, isValidTimeZone } from '@potluck/domain/event-time';
import { describeTimeZone, listTimeZones } from '@potluck/domain/time-zones';
import Globe from 'lucide-react-native/icons/globe';
import { useMemo, useState } from 'react';
import { SelectField } from '../../../ui/forms/select-field';
import { PickerSheet } from '../../../ui/overlay/picker-sheet';
import { useToast } from '../../../ui/overlay/use-toast';

interface TimeZoneFieldProps {
  value: string;
  hint?: string;
  error?: string;
  onChange: (timeZone: string) => void;
}

export function TimeZoneField({ value, onChange, ...fieldProps }: TimeZoneFieldProps) {
  const [isOpen, setIsOpen] = useState(false);
  const showToast = useToast();
  const options = useMemo(
    () => (isOpen ? listTimeZones([value, getDeviceTimeZone()]) : []),
    [isOpen, value],
  );

  // The list can be newer than the device's own time zone data.
  function selectTimeZone(timeZone: string) {
    if (isValidTimeZone(timeZone)) onChange(timeZone);
    else
      showToast("This device doesn't know that time zone. Choose a nearby city.", {
        tone: 'danger',
      });
  }

  return (
    <>
      <SelectField
        label="Time zone"
        icon={Globe}
        value={describeTimeZone(value).label}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      <PickerSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Time zone"
        searchLabel="Search by city or country"
        options={options}
        selectedValue={value}
        onSelect={selectTimeZone}
      />
    </>
  );
}
