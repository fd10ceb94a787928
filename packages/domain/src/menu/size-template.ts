import { computeHeadcount } from '../headcount';
import { COURSES, DEFAULT_FOOD_SERVING_COUNT, ITEM_CATEGORIES, type ItemFields } from '../item';
import { MAX_ITEM_QUANTITY } from '../limits';
import type { MenuCoverageInput } from './menu-coverage';
import type { MenuTemplate } from './menu-templates';

/** The assumed headcount of an event to which nobody is invited yet. */
const DEFAULT_EXPECTED_HEADCOUNT = 8;

const TEMPLATE_GROUPS: Pick<ItemFields, 'category' | 'course'>[] = [
  ...COURSES.map((course) => ({ category: 'food' as const, course })),
  ...ITEM_CATEGORIES.map((category) => ({ category, course: null })),
];

/** Everyone who has not declined, because a host plans the list before the RSVPs arrive. */
export function getExpectedHeadcount(participants: MenuCoverageInput['participants']): number {
  const { going, maybe, pending } = computeHeadcount(participants);
  const personCount = going.personCount + maybe.personCount + pending.personCount;
  return participants.length > 1 ? personCount : Math.max(personCount, DEFAULT_EXPECTED_HEADCOUNT);
}

export function sizeTemplate({ itemsByGroup }: MenuTemplate, personCount: number): ItemFields[] {
  return TEMPLATE_GROUPS.flatMap(({ category, course }) =>
    (itemsByGroup[course ?? category] ?? []).map(
      ({ name, unit = '', servingCountPerUnit = null, servingRatio = 1 }) => {
        const unitCount =
          (personCount * servingRatio) / (servingCountPerUnit ?? DEFAULT_FOOD_SERVING_COUNT);
        const quantityNeeded = Math.min(Math.ceil(unitCount), MAX_ITEM_QUANTITY);
        return { name, category, course, unit, servingCountPerUnit, quantityNeeded };
      },
    ),
  );
}
