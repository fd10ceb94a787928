import { FORMER_MEMBER_NAME } from '@potluck/domain/participant';
import { StartupError } from '../../../infrastructure/config/startup-error';
import type { ServerContext } from '../../../infrastructure/server-context';
import { buildStorageKey } from '../../photos/images/stored-images';
import { listReports, type OpenReport } from './list-reports';
import { dismissReport, removeReportedContent } from './resolve-report';

const USAGE = 'usage: npm run reports -- list | remove <reportId> | dismiss <reportId>';

/** Resolves to the text to print. */
type OperatorCommand = (context: ServerContext) => Promise<string>;

export function parseOperatorCommand(commandArguments: string[]): OperatorCommand {
  const commandLine = commandArguments.join(' ');
  if (commandLine === 'list') {
    return async ({ database }) =>
      (await listReports(database)).map(formatReport).join('\n\n') || 'no open reports';
  }

  const [, commandName, reportId] = /^(remove|dismiss) (\d{1,9})$/.exec(commandLine) ?? [];
  if (!commandName) throw new StartupError(USAGE);
  const isRemoval = commandName === 'remove';
  return async (context) => {
    const resolveReport = isRemoval ? removeReportedContent : dismissReport;
    if (!(await resolveReport(context, Number(reportId)))) {
      throw new StartupError(`reportId ${reportId} is not an open report`);
    }
    return `report ${reportId}: ${isRemoval ? 'content removed' : 'dismissed'}`;
  };
}

/** Escapes control and bidirectional characters, so that users' text cannot drive the terminal. */
function quoteText(text: string): string {
  return JSON.stringify(text).replace(
    /[\p{Control}\p{Bidi_Control}]/gu,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

function formatContent(report: OpenReport): string {
  const { eventId, messageBody, storageId } = report;
  const authorName = quoteText(report.authorName ?? FORMER_MEMBER_NAME);
  if (report.targetType === 'event') return quoteText(report.eventDescription);
  if (messageBody) return `${quoteText(messageBody)} by ${authorName}`;
  if (storageId) return `${buildStorageKey({ eventId, storageId }, 'full')} by ${authorName}`;
  return 'already deleted';
}

function formatReport(report: OpenReport): string {
  return [
    `report ${report.id}: ${report.targetType}, ${report.createdAt.toISOString()}`,
    `  event:    ${quoteText(report.eventName)} (${report.eventId})`,
    `  content:  ${formatContent(report)}`,
    `  reporter: ${quoteText(report.reporterName ?? FORMER_MEMBER_NAME)}`,
    `  reason:   ${quoteText(report.reason)}`,
  ].join('\n');
}
