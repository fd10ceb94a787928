import type { ComponentProps } from 'react';
import { SwitchRow } from '../../../ui/forms/switch-row';
import { Card } from '../../../ui/layout/card';
import { InvitationText } from './invitation-text';

interface InvitationTextPreviewProps extends ComponentProps<typeof InvitationText> {
  shouldSendSms: boolean;
  onShouldSendSmsChange: (shouldSendSms: boolean) => void;
}

export function InvitationTextPreview({
  event,
  shouldSendSms,
  onShouldSendSmsChange,
}: InvitationTextPreviewProps) {
  return (
    <Card isPadded={false}>
      <SwitchRow
        label="Text them for me"
        description={
          shouldSendSms
            ? 'They can answer without the app'
            : "You'll send their links yourself, from the Guests tab"
        }
        value={shouldSendSms}
        onChange={onShouldSendSmsChange}
      />
      {shouldSendSms && <InvitationText event={event} />}
    </Card>
  );
}
