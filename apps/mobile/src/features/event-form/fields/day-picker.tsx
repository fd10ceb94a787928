import { DEFAULT_START_TIME } from '@potluck/domain/event-start-suggestion';
import {
  addLocalMinutes,
  getDateTimeFormatter,
  getLocalDate,
  isLocalDateTime,
  MINUTES_PER_DAY,
  parseAsUtc,
  type LocalDateTime,
} from '@potluck/domain/event-time';
import { formatDate } from '@potluck/domain/event-time-format';
import { MIN_TOUCH_TARGET, RADII, SPACING } from '@potluck/theme/tokens';
import { ScrollView, View } from 'react-native';
import { Touchable } from '../../../ui/controls/touchable';
import { Text } from '../../../ui/text';
import { createThemedStyles } from '../../../ui/theme';
import { useNow } from '../../session/use-now';

const DAY_COUNT = 15;

interface DayPickerProps {
  value: LocalDateTime;
  timeZone: string;
  onChange: (value: LocalDateTime) => void;
}

/** One tap moves `value` to a day of the next two weeks, at the same time of day. */
export function DayPicker({ value, timeZone, onChange }: DayPickerProps) {
  const styles = useStyles();
  const time = isLocalDateTime(value) ? value.slice(11) : DEFAULT_START_TIME;
  const firstOption = `${getLocalDate(useNow(), timeZone)}T${time}`;
  const weekdayFormatter = getDateTimeFormatter(undefined, { weekday: 'short', timeZone: 'UTC' });

  return (
    <ScrollView
      horizontal
      scrollsToTop={false}
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
    >
      <View role="radiogroup" aria-label="Day" style={styles.days}>
        {Array.from({ length: DAY_COUNT }, (_element, index) => {
          const option = addLocalMinutes(firstOption, index * MINUTES_PER_DAY);
          const date = new Date(parseAsUtc(option));
          const isSelected = option === value;
          return (
            <Touchable
              key={index}
              role="radio"
              aria-checked={isSelected}
              aria-label={
                index === 0 ? 'Today' : formatDate(date, { timeZone: 'UTC', isLong: true })
              }
              onPress={() => onChange(option)}
              style={[styles.day, isSelected && styles.selectedDay]}
            >
              <Text variant="smallStrong" color={isSelected ? 'onAccent' : 'textMuted'}>
                {index === 0 ? 'Today' : weekdayFormatter.format(date)}
              </Text>
              <Text variant="title" color={isSelected ? 'onAccent' : 'text'}>
                {date.getUTCDate()}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scroller: { marginHorizontal: -SPACING.lg },
  days: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  day: {
    minWidth: MIN_TOUCH_TARGET + SPACING.lg,
    alignItems: 'center',
    padding: SPACING.sm,
    borderRadius: RADII.medium,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedDay: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
