import type { GuestListRow } from '@potluck/domain/guest-list/guest-list-row';
import { parseGuestList } from '@potluck/domain/guest-list/parse-guest-list';
import { MAX_PARTICIPANTS_PER_EVENT } from '@potluck/domain/limits';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState } from 'react';
import { pickTextFile } from '../../device/files/pick-text-file';
import { MAX_TEXT_FILE_BYTES, TextFileTooLargeError } from '../../device/files/text-file';
import { Button } from '../../ui/controls/button';
import { Banner } from '../../ui/feedback/banner';
import { TextField } from '../../ui/forms/text-field';
import { ListCard } from '../../ui/layout/card';
import { ListRow } from '../../ui/layout/list-row';
import { useIsWideWindow } from '../../ui/layout/use-is-wide-window';
import { Sheet } from '../../ui/overlay/sheet';

/** Leaves room for duplicate and invalid rows in a list that fills an event. */
const MAX_IMPORT_ROW_COUNT = 2 * MAX_PARTICIPANTS_PER_EVENT;
/** Workbooks contain NUL bytes; PDF, RTF and vCard files start with a signature. */
const UNSUPPORTED_FORMAT_PATTERN = /\0|^(%PDF|\{\\rtf|BEGIN:VCARD)/;

interface ImportSheetProps {
  defaultRegion: string | undefined;
  onImport: (rows: GuestListRow[]) => void;
  onClose: () => void;
}

export function ImportSheet({ defaultRegion, onImport, onClose }: ImportSheetProps) {
  const isWideWindow = useIsWideWindow();
  const [pastedText, setPastedText] = useState('');
  const [errorMessage, setErrorMessage] = useState('');

  function importText(text: string) {
    if (UNSUPPORTED_FORMAT_PATTERN.test(text)) {
      return setErrorMessage("This isn't a CSV file. Save or export it as CSV, then try again.");
    }
    const rows = parseGuestList(text, defaultRegion);
    if (rows.length === 0)
      return setErrorMessage('We found no names or numbers. Put one guest on each line.');
    if (rows.length > MAX_IMPORT_ROW_COUNT) {
      return setErrorMessage(
        `This list has ${rows.length.toLocaleString()} rows, and an event can have up to ${MAX_PARTICIPANTS_PER_EVENT.toLocaleString()} guests.`,
      );
    }
    return onImport(rows);
  }

  async function importFile() {
    try {
      const fileText = await pickTextFile();
      if (fileText !== null) importText(fileText);
    } catch (error) {
      setErrorMessage(
        error instanceof TextFileTooLargeError
          ? `Choose a file of at most ${MAX_TEXT_FILE_BYTES / 2 ** 20} MB.`
          : 'We can read names reliably only from a “CSV UTF-8” file. Save yours in that format, or copy its cells and paste them here.',
      );
    }
  }

  return (
    <Sheet
      title="Import a list"
      subtitle="You'll check every row before anything is sent."
      hasUnsavedChanges={pastedText.trim() !== ''}
      onClose={onClose}
      footer={
        <>
          {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
          <Button label="Preview" onPress={() => importText(pastedText)} />
        </>
      }
    >
      <TextField
        label="Paste names and numbers"
        placeholder={
          'For example:\nNoor Haddad 202-555-0143\nSam Ortiz, (202) 555-0144\nGrandma June'
        }
        multiline
        autoFocus={isWideWindow}
        autoCorrect={false}
        style={{ height: 160 }}
        value={pastedText}
        onChangeText={(text) => {
          setPastedText(text);
          setErrorMessage('');
        }}
      />
      <ListCard>
        <ListRow
          title="Choose a CSV file"
          subtitle="From a spreadsheet, Google Contacts or Outlook"
          icon={FileSpreadsheet}
          hasChevron
          onPress={() => void importFile()}
        />
      </ListCard>
    </Sheet>
  );
}
