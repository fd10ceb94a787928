import { formatEventTimeRange } from '@potluck/domain/event-time-format';
import { computeHeadcount } from '@potluck/domain/headcount';
import {
  formatCourseCoverage,
  formatNeedCoverage,
  formatTentativeCoverage,
  formatUndeclaredMains,
} from '@potluck/domain/menu/coverage-text';
import { computeMenuCoverage } from '@potluck/domain/menu/menu-coverage';
import { formatPartySize, formatPersonCount } from '@potluck/domain/participant-text';
import { Fragment } from 'preact';
import type { HostReport } from '../../features/exports/get-host-report';
import type { Page } from '../document/send-page';
import { GuestTable, ItemTable } from './checklist-tables';
import { createPrintStyleSheet, PRINT_SCRIPT, PrintButton } from './print-layout';

const STYLE_SHEET = createPrintStyleSheet(`
  main { font-size: 10.5pt }
  main header { display: grid; grid-template-columns: 1fr auto; gap: 2px 0 }
  header h1, header h1 ~ p { grid-column: 1 / -1 }
  .phrase { display: inline-block }
  section { margin-top: 20px }
  h2 { margin-bottom: 4px; font-size: 15pt; break-after: avoid }
  .summary { gap: 4px; break-inside: avoid }
  .courses { display: flex; flex-wrap: wrap; gap: 4px 16px; font-weight: 600 }
  .sufficient { color: var(--success) }
  .insufficient { color: var(--warning); font-weight: 600 }
  table { width: 100%; border-collapse: collapse; table-layout: fixed }
  tr { break-inside: avoid }
  th, td { padding: 5px 12px 5px 0; border-bottom: 1px solid var(--border); text-align: left; vertical-align: top }
  thead th { color: var(--textMuted); font-size: 9pt }
  th[colspan] { padding-top: 10px; color: var(--accent) }
  .group { break-after: avoid }
  th[scope=row] { position: relative; padding-left: 24px; font-weight: 600 }
  th[scope=row]::before {
    content: ''; position: absolute; left: 0; top: 7px; width: 13px; height: 13px;
    border: 1px solid var(--textMuted); border-radius: 4px
  }
  thead th:first-child { width: 34% }
  @media screen and (max-width: 520px) {
    thead { display: none }
    tr { display: block; padding: 6px 0; border-bottom: 1px solid var(--border) }
    th, td { display: block; padding: 0; border: 0 }
    td { padding-left: 24px }
    th[scope=row]::before { top: 2px }
  }
`);

/** Wraps `text` after its separators, so that a time stays with its zone and a count with its noun. */
function Phrases({ text }: { text: string }) {
  return (
    <>
      {text.split(/(?<=[·–:]) /).map((phrase) => (
        <Fragment key={phrase}>
          <span class="phrase">{phrase}</span>{' '}
        </Fragment>
      ))}
    </>
  );
}

function Summary(report: HostReport) {
  const { going } = computeHeadcount(report.participants);
  const coverage = computeMenuCoverage(report);
  const tentativeText = formatTentativeCoverage(coverage);
  return (
    <section class="card summary">
      <h2>
        <Phrases
          text={`${formatPersonCount(going.personCount)} going: ${formatPartySize(going)}`}
        />
      </h2>
      {coverage.courses.length > 0 && (
        <p class="courses">
          {coverage.courses.map((course) => (
            <span key={course.course} class={course.isEnough ? 'sufficient' : 'insufficient'}>
              {formatCourseCoverage(course)}
            </span>
          ))}
        </p>
      )}
      {coverage.needs.map((need) => (
        <p key={need.need} class={need.isCovered ? undefined : 'insufficient'}>
          {[formatNeedCoverage(need), formatUndeclaredMains(need)].filter(Boolean).join('. ')}
        </p>
      ))}
      {tentativeText && <p class="muted">{tentativeText}</p>}
    </section>
  );
}

export function buildChecklistPage(report: HostReport): Page {
  const { event, items, participants } = report;
  return {
    title: `Host's checklist · ${event.name}`,
    styleSheet: STYLE_SHEET,
    script: PRINT_SCRIPT,
    body: (
      <main>
        <header>
          <p class="muted">{"Host's checklist"}</p>
          <PrintButton />
          <h1>{event.name}</h1>
          <p>
            <Phrases text={formatEventTimeRange(event, { locale: 'en-US', isLong: true })} />
          </p>
          <p>{event.locationText}</p>
        </header>
        <Summary {...report} />
        {items.length > 0 && <ItemTable {...report} />}
        <GuestTable participants={participants} />
      </main>
    ),
  };
}
