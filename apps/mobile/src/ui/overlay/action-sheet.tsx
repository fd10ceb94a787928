import type { IconComponent } from '../images/icon';
import { ListCard } from '../layout/card';
import { ListRow } from '../layout/list-row';
import { runAfterModalDismissal } from './modal-transition';
import { Sheet, type SheetProps } from './sheet';

export interface SheetAction {
  label: string;
  description?: string;
  icon?: IconComponent;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

interface ActionSheetProps extends Pick<
  SheetProps,
  'isOpen' | 'onClose' | 'title' | 'subtitle' | 'children'
> {
  /** Falsy entries are skipped, so an entry can be written `condition && action`. */
  actions: readonly (SheetAction | false | null | undefined)[];
}

/** Closes itself before it runs an action. Destructive actions are grouped last. */
export function ActionSheet({ actions, children, ...sheetProps }: ActionSheetProps) {
  const availableActions = actions.flatMap((action) => action || []);
  const actionGroups = [
    availableActions.filter((action) => !action.isDestructive),
    availableActions.filter((action) => action.isDestructive),
  ].filter((group) => group.length > 0);

  return (
    <Sheet {...sheetProps}>
      {children}
      {actionGroups.map((group, groupIndex) => (
        <ListCard key={groupIndex}>
          {group.map((action) => (
            <ListRow
              key={action.label}
              title={action.label}
              titleColor={action.isDestructive ? 'danger' : undefined}
              subtitle={action.description}
              icon={action.icon}
              isDisabled={action.isDisabled}
              onPress={() => {
                sheetProps.onClose();
                runAfterModalDismissal(action.onPress);
              }}
            />
          ))}
        </ListCard>
      ))}
    </Sheet>
  );
}
