import { PRIVACY_PAGE_PATH } from '@potluck/contract/profile';
import type { ViewProps } from './invitation-view';
import { PageForm } from './page-form';

function SmsPreferenceForm({ isOptedOut }: { isOptedOut: boolean }) {
  const form = (
    <PageForm formName={isOptedOut ? 'smsOptIn' : 'smsOptOut'} scrollTargetId="footer">
      <button>{isOptedOut ? 'Text me again' : 'Stop texting me'}</button>
    </PageForm>
  );
  if (!isOptedOut) return form;
  // The form starts collapsed, so that the second tap of a double tap cannot undo the opt-out.
  return (
    <>
      <p class="notice warning" role="status">
        We won't text this number about any event, from any host. Sign-in codes still arrive.
      </p>
      <details>
        <summary>Changed your mind?</summary>
        {form}
      </details>
    </>
  );
}

export function InvitationFooter({ view: { event, isSmsOptedOut } }: ViewProps) {
  return (
    <footer id="footer" class="muted">
      <p>This link is just for you: anyone who has it can answer in your name.</p>
      {isSmsOptedOut !== undefined && <SmsPreferenceForm isOptedOut={isSmsOptedOut} />}
      <p class="links">
        <a href={`/sign-in?returnTo=/events/${event.id}`}>Sign in to Potluck</a>
        <a href={PRIVACY_PAGE_PATH}>Privacy</a>
      </p>
    </footer>
  );
}
