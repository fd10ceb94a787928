import type { EventDetail } from '@potluck/contract/event-detail';
import { buildPosterUrl } from '@potluck/contract/links';
import { SPACING } from '@potluck/theme/tokens';
import { router } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Printer from 'lucide-react-native/icons/printer';
import QrCode from 'lucide-react-native/icons/qr-code';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Unlink from 'lucide-react-native/icons/unlink';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { EmptyState } from '../../ui/feedback/empty-state';
import { Card, ListCard } from '../../ui/layout/card';
import { ListRow } from '../../ui/layout/list-row';
import { Screen, ScreenScrollView } from '../../ui/layout/screen';
import { ScreenHeader } from '../../ui/layout/screen-header';
import { useOpenUrl } from '../../ui/use-open-url';
import { ConnectionBanner } from '../session/connection-banner';
import { QueryStateView } from '../session/reads/query-state-view';
import { useApiQuery } from '../session/reads/use-api-query';
import { useEventDetail } from '../session/reads/use-event-detail';
import { useEventId } from '../session/reads/use-event-id';
import { GroupLinkCard } from './group-link-card';
import { useGroupLinkActions } from './use-group-link-actions';
import { useGroupLinkReplacementOffer } from './use-group-link-replacement-offer';

function ShareOptions({ detail, url }: { detail: EventDetail; url: string | null }) {
  const { event, items } = detail;
  const actions = useGroupLinkActions(detail, url);
  const offerReplacement = useGroupLinkReplacementOffer(event.id);
  const openUrl = useOpenUrl();

  return (
    <ScreenScrollView contentContainerStyle={{ gap: SPACING.md, paddingTop: SPACING.sm }}>
      {url ? (
        <GroupLinkCard url={url} onShare={actions.shareLink} />
      ) : (
        <Card isPadded={false}>
          <EmptyState
            icon={QrCode}
            title="One link for everyone"
            message="Post it in a group chat or print it as a poster. People answer with just their name: no app, no account."
            action={{
              label: 'Turn on group link',
              isLoading: actions.isEnabling,
              onPress: actions.enableLink,
            }}
          />
        </Card>
      )}
      <ListCard>
        {items.some(({ remainingQuantity }) => remainingQuantity > 0) && (
          <ListRow
            icon={ListChecks}
            title="Share what's still needed"
            subtitle="The open items, with the group link"
            onPress={actions.shareOpenItems}
          />
        )}
        {url && (
          <ListRow
            icon={Printer}
            title="Print a poster"
            hasChevron
            onPress={() => void openUrl(buildPosterUrl(url))}
          />
        )}
        <ListRow
          icon={UserPlus}
          title="Invite people one by one"
          hasChevron
          onPress={() => router.push(`/events/${event.id}/invite`)}
        />
      </ListCard>
      {url && (
        <ListCard>
          <ListRow
            icon={RefreshCw}
            title="Replace the link"
            onPress={() => void offerReplacement()}
          />
          <ListRow
            icon={Unlink}
            title="Turn off the link"
            titleColor="danger"
            onPress={actions.disableLink}
          />
        </ListCard>
      )}
    </ScreenScrollView>
  );
}

export function ShareScreen() {
  const eventId = useEventId();
  const detailQuery = useEventDetail();
  const groupLinkQuery = useApiQuery('getGroupLink', { params: { eventId } });
  return (
    <Screen>
      <ScreenHeader
        title="Share"
        subtitle={detailQuery.data?.event.name}
        backHref={`/events/${eventId}`}
      />
      <ConnectionBanner />
      <QueryStateView query={detailQuery}>
        {(detail) => (
          <QueryStateView query={groupLinkQuery}>
            {({ url }) => <ShareOptions detail={detail} url={url} />}
          </QueryStateView>
        )}
      </QueryStateView>
    </Screen>
  );
}
