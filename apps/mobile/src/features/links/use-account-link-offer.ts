import { MAX_LINK_TOKENS_PER_REQUEST, type LinkableParticipant } from '@potluck/contract/links';
import { useMutation } from '@tanstack/react-query';
import type { SyncClient } from '../../sync/sync-client';
import { useConfirm } from '../../ui/overlay/use-confirm';
import { useErrorToast } from '../session/errors/use-error-toast';
import { useSession } from '../session/use-session';

interface OfferOptions {
  /** Defaults to the links that the device holds. */
  tokens?: string[];
  /** Offers this participant only, also after an earlier refusal. */
  participantId?: string;
}

function getRefusalKey({ participantId }: LinkableParticipant): string {
  return `refused-account-links/${participantId}`;
}

/**
 * Returns a function that asks the signed-in user about each link guest on this device who may be
 * them. It resolves with whether there was one.
 */
export function useAccountLinkOffer(): (options?: OfferOptions) => Promise<boolean> {
  const { state, listLinkTokens, replaceLinkWithAccount } = useSession();
  const requestConfirmation = useConfirm();
  const showError = useErrorToast();

  async function offerParticipant(
    accountClient: SyncClient,
    participant: LinkableParticipant,
    tokens: string[],
  ) {
    const { participantId, displayName, eventId, eventName } = participant;
    const isConfirmed = await requestConfirmation({
      title: `Are you ${displayName}?`,
      message: `This device opened ${displayName}'s invitation to ${eventName}. If that's you, the answer, items, messages and photos move to your account.`,
      confirmLabel: "Yes, that's me",
      cancelLabel: 'Not me',
    });
    if (!isConfirmed) return accountClient.storage.setItem(getRefusalKey(participant), 'true');
    await accountClient
      .sendMutation('linkParticipantToAccount', { body: { participantId, tokens } })
      .then(() => replaceLinkWithAccount(eventId), showError);
  }

  async function offerAccountLinks(options: OfferOptions): Promise<boolean> {
    if (state.status !== 'signedIn') return false;
    const { syncClient: accountClient } = state;
    const tokens = options.tokens ?? (await listLinkTokens()).slice(-MAX_LINK_TOKENS_PER_REQUEST);
    const { participants } = await accountClient.apiClient.callApi('listLinkableParticipants', {
      body: { tokens },
    });
    let hasOffered = false;
    for (const participant of participants) {
      const shouldOffer = options.participantId
        ? participant.participantId === options.participantId
        : !(await accountClient.storage.getItem(getRefusalKey(participant)));
      if (shouldOffer) await offerParticipant(accountClient, participant, tokens);
      hasOffered ||= shouldOffer;
    }
    return hasOffered;
  }

  // Opening a link at start-up makes two offers. One scope runs them in turn, so only one asks.
  const { mutateAsync } = useMutation({
    mutationFn: offerAccountLinks,
    scope: { id: 'accountLinkOffer' },
  });
  return (options = {}) => mutateAsync(options);
}
