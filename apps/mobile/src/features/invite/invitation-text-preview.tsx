import type { ComponentProps } from 'react';
import { Card } from '../../ui/card';
import { SwitchRow } from '../../ui/switch-row';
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
