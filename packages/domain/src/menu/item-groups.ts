import { COURSES, ITEM_CATEGORIES, type Course, type ItemCategory, type ItemFields } from '../item';
import { CATEGORY_LABELS, COURSE_PLURAL_LABELS } from './labels';

export interface ItemGroup<Item> {
  key: Course | ItemCategory;
  label: string;
  items: Item[];
}

const GROUP_LABELS = { ...COURSE_PLURAL_LABELS, ...CATEGORY_LABELS, drink: 'Drinks' };

/** Groups by course, else by category, in the order of a menu. Empty groups are left out. */
export function groupItems<Item extends Pick<ItemFields, 'category' | 'course'>>(
  items: readonly Item[],
): ItemGroup<Item>[] {
  const hasCourses = items.some((item) => item.course);
  return [...COURSES, ...ITEM_CATEGORIES]
    .map((key) => ({
      key,
      label: key === 'food' && hasCourses ? 'More food' : GROUP_LABELS[key],
      items: items.filter((item) => (item.course ?? item.category) === key),
    }))
    .filter((group) => group.items.length > 0);
}
