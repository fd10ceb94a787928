import { SearchField } from '../../ui/forms/search-field';
import { useEventHeader } from '../event-detail/event-header-context';

interface GuestSearchFieldProps {
  value: string;
  onChange: (searchText: string) => void;
  onSubmit: () => void;
}

/** Typing collapses the event's header, which would otherwise push the results off the screen. */
export function GuestSearchField({ value, onChange, onSubmit }: GuestSearchFieldProps) {
  const { collapseHeader } = useEventHeader();
  return (
    <SearchField
      label="Search guests"
      value={value}
      selectTextOnFocus
      onChangeText={(searchText) => {
        onChange(searchText);
        collapseHeader('guests');
      }}
      onSubmitEditing={onSubmit}
    />
  );
}
