import { use } from 'react';
import { SearchField } from '../../ui/forms/search-field';
import { EventTabContext } from '../event-detail/event-tab-context';

interface GuestSearchFieldProps {
  value: string;
  onChange: (searchText: string) => void;
  onSubmit: () => void;
}

/** Typing collapses the event's header, which would otherwise push the results off the screen. */
export function GuestSearchField({ value, onChange, onSubmit }: GuestSearchFieldProps) {
  const tabContext = use(EventTabContext);
  return (
    <SearchField
      label="Search guests"
      value={value}
      selectTextOnFocus
      onChangeText={(searchText) => {
        onChange(searchText);
        tabContext?.collapseHeader();
      }}
      onSubmitEditing={onSubmit}
    />
  );
}
