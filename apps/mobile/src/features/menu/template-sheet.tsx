import type { EventDetail } from '@potluck/contract/event-detail';
import { groupItems } from '@potluck/domain/menu/item-groups';
import { formatQuantity } from '@potluck/domain/menu/item-text';
import { MENU_TEMPLATES, type MenuTemplateId } from '@potluck/domain/menu/menu-templates';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../ui/controls/button';
import { CountField } from '../../ui/forms/count-field';
import { FieldError } from '../../ui/forms/field';
import { ListCard } from '../../ui/layout/card';
import { SectionHeading } from '../../ui/layout/section-heading';
import { Sheet } from '../../ui/overlay/sheet';
import { getErrorMessage } from '../session/errors/error-messages';
import { PermissionGate } from '../session/writes/permission-gate';
import { useApiMutation } from '../session/writes/use-api-mutation';
import { TemplateGallery } from './template-gallery';
import { TemplateItemRow } from './template-item-row';
import { useTemplateDraft } from './use-template-draft';

const MAX_PERSON_COUNT = 999;

interface TemplateSheetProps {
  detail: EventDetail;
  onClose: () => void;
}

export function TemplateSheet({ detail, onClose }: TemplateSheetProps) {
  const [templateId, setTemplateId] = useState<MenuTemplateId>();
  if (templateId) {
    return (
      <TemplateEditorSheet
        detail={detail}
        templateId={templateId}
        onClose={() => setTemplateId(undefined)}
        onAdded={onClose}
      />
    );
  }
  return (
    <Sheet
      title="Choose a template"
      subtitle="It's sized to your guests, and you can change it before adding."
      onClose={onClose}
    >
      <TemplateGallery onSelect={setTemplateId} />
    </Sheet>
  );
}

function TemplateEditorSheet({
  detail,
  templateId,
  onClose,
  onAdded,
}: TemplateSheetProps & { templateId: MenuTemplateId; onAdded: () => void }) {
  const { personCount, setPersonCount, draftItems, editItem, isEdited } = useTemplateDraft(
    templateId,
    detail,
  );
  const { mutate: createItems, isPending, error } = useApiMutation('createItems');
  const includedItems = draftItems
    .filter((item) => item.quantityNeeded > 0)
    .map((item) => ({ ...item, name: item.name.trim() || item.templateName }));

  function addItems() {
    createItems(
      { params: { eventId: detail.event.id }, body: { items: includedItems } },
      { onSuccess: onAdded },
    );
  }

  return (
    <Sheet
      title={MENU_TEMPLATES[templateId].label}
      onClose={onClose}
      hasUnsavedChanges={isEdited}
      footer={
        <PermissionGate action="manageItems">
          <FieldError message={error && getErrorMessage(error)} />
          <Button
            label={`Add ${formatQuantity(includedItems.length, 'items')}`}
            isDisabled={includedItems.length === 0}
            isLoading={isPending}
            onPress={addItems}
          />
        </PermissionGate>
      }
    >
      <View>
        <CountField
          label="People expected"
          description="Children included"
          value={personCount}
          maximum={MAX_PERSON_COUNT}
          onChange={setPersonCount}
        />
        {groupItems(draftItems).map((group) => (
          <View key={group.key}>
            <SectionHeading title={group.label} />
            <ListCard>
              {group.items.map((item) => (
                <TemplateItemRow
                  key={item.id}
                  item={item}
                  onEdit={(edit) => editItem(item.id, edit)}
                />
              ))}
            </ListCard>
          </View>
        ))}
      </View>
    </Sheet>
  );
}
