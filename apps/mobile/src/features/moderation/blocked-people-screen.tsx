import type { Block } from '@potluck/contract/moderation';
import { formatRelativeTime } from '@potluck/domain/event-time-format';
import { SPACING } from '@potluck/theme/tokens';
import Ban from 'lucide-react-native/icons/ban';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui/controls/button';
import { EmptyState } from '../../ui/feedback/empty-state';
import { Avatar } from '../../ui/images/avatar';
import { CardSegment, getSegmentPosition } from '../../ui/layout/card';
import { ListRow } from '../../ui/layout/list-row';
import { Screen } from '../../ui/layout/screen';
import { ScreenHeader } from '../../ui/layout/screen-header';
import { VirtualList } from '../../ui/layout/virtual-list';
import { Text } from '../../ui/text';
import { ConnectionBanner } from '../session/connection-banner';
import { QueryStateView } from '../session/reads/query-state-view';
import { useApiMutation } from '../session/writes/use-api-mutation';
import { useApiQuery } from '../session/reads/use-api-query';
import { useNow } from '../session/use-now';
import { useOutcomeToast } from '../session/errors/use-outcome-toast';

export function BlockedPeopleScreen() {
  const blocksQuery = useApiQuery('listBlocks', {});
  return (
    <Screen edges={['top', 'bottom']}>
      <ScreenHeader title="Blocked people" backHref="/settings" />
      <ConnectionBanner />
      <QueryStateView query={blocksQuery}>
        {({ blocks }) => <BlockList blocks={blocks} />}
      </QueryStateView>
    </Screen>
  );
}

function BlockList({ blocks }: { blocks: Block[] }) {
  if (blocks.length === 0) {
    return (
      <EmptyState
        icon={Ban}
        title="You haven't blocked anyone"
        message="You can block someone from a guest list, or from one of their messages or photos."
      />
    );
  }
  return (
    <VirtualList
      data={blocks}
      keyExtractor={(block) => block.id}
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        <Text variant="caption" color="textMuted" style={styles.description}>
          You don&apos;t see their messages or photos, and their invitations don&apos;t reach you.
        </Text>
      }
      renderItem={({ item: block, index }) => (
        <CardSegment position={getSegmentPosition(index, blocks.length)}>
          <BlockRow block={block} />
        </CardSegment>
      )}
    />
  );
}

function BlockRow({ block: { id: blockId, displayName, createdAt } }: { block: Block }) {
  const blockDeletion = useApiMutation('deleteBlock');
  const reportOutcome = useOutcomeToast();
  const now = useNow();

  async function deleteBlock() {
    await reportOutcome(
      blockDeletion.mutateAsync({ params: { blockId } }),
      `${displayName} is unblocked`,
    );
  }

  return (
    <ListRow
      title={displayName}
      subtitle={`Blocked ${formatRelativeTime(createdAt, now)}`}
      leading={<Avatar name={displayName} />}
      action={
        <Button
          label="Unblock"
          aria-label={`Unblock ${displayName}`}
          variant="tonal"
          size="small"
          isLoading={blockDeletion.isPending}
          onPress={deleteBlock}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  description: { paddingBottom: SPACING.md },
});
