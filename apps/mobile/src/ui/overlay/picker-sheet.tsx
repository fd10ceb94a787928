import { createSearchMatcher, normalizeSearchText } from '@potluck/domain/search-text';
import { SPACING } from '@potluck/theme/tokens';
import Check from 'lucide-react-native/icons/check';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../feedback/empty-state';
import { SearchField } from '../forms/search-field';
import { Icon } from '../images/icon';
import { CardSegment, getSegmentPosition } from '../layout/card';
import { ListRow } from '../layout/list-row';
import { useIsWideWindow } from '../layout/use-is-wide-window';
import { VirtualList } from '../layout/virtual-list';
import { Text } from '../text';
import { Sheet, type SheetProps } from './sheet';

export interface PickerOption<Value extends string = string> {
  value: Value;
  label: string;
  /** A second line. */
  description?: string;
  /** Short text at the end of the row. */
  detail?: string;
  /** Searched but not shown. */
  keywords?: string;
  leading?: ReactNode;
}

interface OptionListProps<Value extends string> {
  searchLabel: string;
  options: readonly PickerOption<Value>[];
  selectedValue?: Value | null;
  /** Replaces the search field and the list while `options` is empty. */
  emptyView?: ReactNode;
  onSelect: (value: Value) => void;
}

/** A searchable list that closes when an option is selected. */
export function PickerSheet<Value extends string>({
  isOpen,
  onClose,
  title,
  subtitle,
  onSelect,
  ...listProps
}: OptionListProps<Value> & Pick<SheetProps, 'isOpen' | 'onClose' | 'title' | 'subtitle'>) {
  function selectValue(value: Value) {
    onClose();
    onSelect(value);
  }
  return (
    <Sheet hasList {...{ isOpen, onClose, title, subtitle }}>
      <OptionList onSelect={selectValue} {...listProps} />
    </Sheet>
  );
}

function OptionList<Value extends string>({
  searchLabel,
  options,
  selectedValue,
  emptyView,
  onSelect,
}: OptionListProps<Value>) {
  const [query, setQuery] = useState('');
  const isWideWindow = useIsWideWindow();
  const matchingOptions = useMemo(() => {
    const isMatch = createSearchMatcher(query);
    return options.filter(({ label, description, detail, keywords }) =>
      isMatch(normalizeSearchText([label, description, detail, keywords].join(' '))),
    );
  }, [options, query]);

  function selectOnlyMatch() {
    const [option, ...otherOptions] = matchingOptions;
    if (option && otherOptions.length === 0) onSelect(option.value);
  }

  if (options.length === 0) return <View style={styles.list}>{emptyView}</View>;
  return (
    <>
      <SearchField
        label={searchLabel}
        // A phone's keyboard would cover the options.
        autoFocus={isWideWindow}
        value={query}
        onChangeText={setQuery}
        onSubmitEditing={selectOnlyMatch}
        containerStyle={styles.search}
      />
      <VirtualList
        data={matchingOptions}
        keyExtractor={(option) => option.value}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListEmptyComponent={<EmptyState title="No matches" message="Try a different spelling." />}
        renderItem={({ item: option, index }) => (
          <CardSegment position={getSegmentPosition(index, matchingOptions.length)}>
            <ListRow
              title={option.label}
              titleColor={option.value === selectedValue ? 'accent' : undefined}
              subtitle={option.description}
              leading={option.leading}
              aria-current={option.value === selectedValue}
              onPress={() => onSelect(option.value)}
              trailing={
                <View style={styles.trailing}>
                  {option.value === selectedValue && <Icon icon={Check} color="accent" />}
                  <Text color="textMuted">{option.detail}</Text>
                </View>
              }
            />
          </CardSegment>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  list: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
