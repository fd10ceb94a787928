import { isConfirmationDue, listScheduleDifferences } from '@potluck/domain/schedule-change';
import type { ViewProps } from './invitation-view';
import { PageForm } from './page-form';

export function ScheduleChangeNotice({ view: { event, guest, timeFormatOptions } }: ViewProps) {
  if (!event.previousSchedule || !isConfirmationDue(guest, event)) return null;
  const differences = listScheduleDifferences(event.previousSchedule, event, {
    ...timeFormatOptions,
    isLong: false,
  });
  return (
    <section class="card warning">
      <h2>The plan has changed</h2>
      {differences.map(({ previousText, currentText }) => (
        <div>
          <b>Now: {currentText || 'place to be decided'}</b>
          {previousText && <p>Was: {previousText}</p>}
        </div>
      ))}
      <PageForm
        formName="scheduleChange"
        hiddenFields={{ scheduleRevision: event.scheduleRevision }}
      >
        <button>Got it</button>
      </PageForm>
    </section>
  );
}
