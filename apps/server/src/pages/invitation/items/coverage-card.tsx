import { randomUUID } from 'node:crypto';
import {
  formatCourseStatus,
  formatCoverageTitle,
  formatNeedCoverage,
  formatUndeclaredMains,
} from '@potluck/domain/menu/coverage-text';
import { COURSE_PLURAL_LABELS } from '@potluck/domain/menu/labels';
import {
  computeMenuCoverage,
  type CourseCoverage,
  type NeedCoverage,
} from '@potluck/domain/menu/menu-coverage';
import { formatMainForNeed } from '@potluck/domain/menu/requested-need';
import { formatPersonCount } from '@potluck/domain/participant-text';
import type { ViewProps } from '../invitation-view';
import { PageForm } from '../page-form';

function CourseRow({ coverage, goingCount }: { coverage: CourseCoverage; goingCount: number }) {
  const percentage = Math.min(100, Math.round((coverage.servingCount / goingCount) * 100));
  return (
    <>
      <span>{COURSE_PLURAL_LABELS[coverage.course]} </span>
      <svg class={coverage.isEnough ? 'success' : 'warning'} aria-hidden="true">
        <rect width={`${percentage}%`} height="8" rx="4" />
      </svg>
      <span class="muted">
        {formatCourseStatus(coverage)}
        {coverage.tentativeServingCount > 0 && ` (+${coverage.tentativeServingCount} maybe)`}
      </span>
    </>
  );
}

function NeedRow({ coverage }: { coverage: NeedCoverage }) {
  const { need, isCovered, isRequested } = coverage;
  // A covered need repeats a cook's declaration, and the success colour would read as "safe".
  if (isCovered || isRequested)
    return <p class={isCovered ? 'muted' : 'notice warning'}>{formatNeedCoverage(coverage)}</p>;
  return (
    <div class="notice row warning">
      <span>
        {[formatNeedCoverage(coverage), formatUndeclaredMains(coverage)].filter(Boolean).join('. ')}
      </span>
      <PageForm
        formName="neededItem"
        scrollTargetId="items"
        hiddenFields={{ id: randomUUID(), need }}
      >
        <button aria-label={`Add a ${formatMainForNeed(need)}`}>Add</button>
      </PageForm>
    </div>
  );
}

export function CoverageCard({ view }: ViewProps) {
  const menuCoverage = computeMenuCoverage(view);
  const { goingCount, maybeCount, courses, needs } = menuCoverage;
  if (courses.length === 0 && needs.length === 0) return null;
  return (
    <div class="card">
      <h2>{formatCoverageTitle(menuCoverage)}</h2>
      {courses.length > 0 && (
        <div class="coverage">
          {courses.map((coverage) => (
            <CourseRow coverage={coverage} goingCount={goingCount} />
          ))}
        </div>
      )}
      {maybeCount > 0 && (
        <p class="muted">Not counting {formatPersonCount(maybeCount)} who said maybe.</p>
      )}
      {needs.map((coverage) => (
        <NeedRow coverage={coverage} />
      ))}
    </div>
  );
}
