import { formatCount } from '../count-text';
import { ALLERGENS, isDiet, type DietaryNeedCounts } from '../dietary-needs';
import {
  COURSE_PLURAL_LABELS,
  formatAllergens,
  formatConjunction,
  formatNeedCount,
  formatNeedCounts,
} from './labels';
import type { CourseCoverage, MenuCoverage, NeedCoverage } from './menu-coverage';
import { formatMainForNeed } from './requested-need';

/** "Is there enough for 24?" The count is left out while only the host is going. */
export function formatCoverageTitle({ goingCount, courses }: MenuCoverage): string {
  if (courses.length === 0) return 'Can everyone eat?';
  return goingCount > 1 ? `Is there enough for ${goingCount}?` : 'Is there enough?';
}

/** "Enough", "for 16" or "None yet", beside the name of the course. */
export function formatCourseStatus({ servingCount, isEnough }: CourseCoverage): string {
  if (isEnough) return 'Enough';
  return servingCount > 0 ? `for ${servingCount}` : 'None yet';
}

/** "Enough mains", "Desserts for 16" or "No sides yet" */
export function formatCourseCoverage({ course, servingCount, isEnough }: CourseCoverage): string {
  const label = COURSE_PLURAL_LABELS[course];
  if (isEnough) return `Enough ${label.toLowerCase()}`;
  return servingCount > 0 ? `${label} for ${servingCount}` : `No ${label.toLowerCase()} yet`;
}

/** "2 vegans, no vegan main yet" or "2 vegans: Lentil loaf, marked vegan". Never "safe". */
export function formatNeedCoverage({
  need,
  personCount,
  isCovered,
  dishNames,
}: NeedCoverage): string {
  const people = formatNeedCount(need, personCount);
  if (!isCovered) return `${people}, no ${formatMainForNeed(need)} yet`;
  const declaration = isDiet(need) ? need : `made without ${formatAllergens([need])}`;
  return `${people}: ${formatConjunction([...new Set(dishNames)])}, marked ${declaration}`;
}

/** "Not stated for Roast turkey. Ask the cook." A main on the list may close the gap already. */
export function formatUndeclaredMains({
  isCovered,
  undeclaredDishNames,
}: NeedCoverage): string | null {
  if (isCovered || undeclaredDishNames.length === 0) return null;
  return undeclaredDishNames.length === 1
    ? `Not stated for ${undeclaredDishNames[0]}. Ask the cook.`
    : `Not stated for ${undeclaredDishNames.length} mains. Ask the cooks.`;
}

/** "At this party: 1 peanut allergy", or `null` when nobody has an allergy. */
export function formatPartyAllergies(dietaryNeedTotals: DietaryNeedCounts): string | null {
  const allergies = formatNeedCounts(dietaryNeedTotals, ALLERGENS);
  return allergies.length > 0 ? `At this party: ${formatConjunction(allergies)}` : null;
}

/** "Not counting maybes: 3 more people and desserts for 8", or `null` when nothing is tentative. */
export function formatTentativeCoverage({ maybeCount, courses }: MenuCoverage): string | null {
  const phrases = courses
    .filter(({ tentativeServingCount }) => tentativeServingCount > 0)
    .map(
      ({ course, tentativeServingCount }) =>
        `${COURSE_PLURAL_LABELS[course].toLowerCase()} for ${tentativeServingCount}`,
    );
  if (maybeCount > 0) phrases.unshift(formatCount(maybeCount, 'more person', 'more people'));
  return phrases.length > 0 ? `Not counting maybes: ${formatConjunction(phrases)}` : null;
}
