import type { EventDetail } from '@potluck/contract/event-detail';
import {
  formatCourseCoverage,
  formatCourseStatus,
  formatCoverageTitle,
  formatTentativeCoverage,
} from '@potluck/domain/menu/coverage-text';
import { COURSE_PLURAL_LABELS } from '@potluck/domain/menu/labels';
import { computeMenuCoverage, type CourseCoverage } from '@potluck/domain/menu/menu-coverage';
import { SPACING } from '@potluck/theme/tokens';
import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ProgressBar } from '../../ui/feedback/progress-bar';
import { Card } from '../../ui/layout/card';
import { Text } from '../../ui/text';
import { useEventPermissions } from '../session/reads/use-event-permissions';
import { NeedCoverageList } from './need-coverage-list';
import { QuantitySuggestionBanner } from './quantity-suggestion-banner';

const LABEL_COLUMN_WIDTH = 76;
const STATUS_COLUMN_WIDTH = 62;

function CourseRow({ coverage, goingCount }: { coverage: CourseCoverage; goingCount: number }) {
  const { fontScale } = useWindowDimensions();
  const { course, servingCount, isEnough } = coverage;
  // The bar's label says what the two texts say, so screen readers skip those.
  return (
    <View style={styles.courseRow}>
      <Text aria-hidden variant="caption" style={{ minWidth: LABEL_COLUMN_WIDTH * fontScale }}>
        {COURSE_PLURAL_LABELS[course]}
      </Text>
      <ProgressBar
        label={formatCourseCoverage(coverage)}
        fraction={servingCount / goingCount}
        color={isEnough ? 'success' : 'warning'}
        style={styles.bar}
      />
      <Text
        aria-hidden
        variant={isEnough ? 'captionStrong' : 'caption'}
        color={isEnough ? 'success' : 'textMuted'}
        align="right"
        style={{ minWidth: STATUS_COLUMN_WIDTH * fontScale }}
      >
        {formatCourseStatus(coverage)}
      </Text>
    </View>
  );
}

/** Renders nothing until the list has a course, or has food and somebody has a dietary need. */
export function CoverageCard({ detail }: { detail: EventDetail }) {
  const eventId = detail.event.id;
  const { isPermitted } = useEventPermissions();
  const coverage = useMemo(() => computeMenuCoverage(detail), [detail]);
  const { goingCount, courses, needs } = coverage;
  if (courses.length === 0 && needs.length === 0) return null;

  const tentativeText = formatTentativeCoverage(coverage);
  return (
    <Card style={styles.card}>
      <Text variant="heading" headingLevel={2}>
        {formatCoverageTitle(coverage)}
      </Text>
      <View style={styles.courses}>
        {courses.map((course) => (
          <CourseRow key={course.course} coverage={course} goingCount={goingCount} />
        ))}
        {tentativeText && (
          <Text variant="small" color="textMuted" style={styles.tentative}>
            {tentativeText}
          </Text>
        )}
      </View>
      {isPermitted('manageItems') && (
        <QuantitySuggestionBanner eventId={eventId} items={detail.items} goingCount={goingCount} />
      )}
      <NeedCoverageList eventId={eventId} needs={needs} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  courses: { gap: SPACING.xs, marginBottom: SPACING.xs },
  courseRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  bar: { flex: 1 },
  tentative: { marginTop: SPACING.xs },
});
