import type { Item } from '@potluck/contract/items';
import type { DietaryNeed } from '@potluck/domain/dietary-needs';
import { findClaim, hasFood } from '@potluck/domain/item';
import { createTagsForNeed } from '@potluck/domain/menu/dish-tags';
import { findRequestedNeed } from '@potluck/domain/menu/requested-need';
import type { ComponentChildren } from 'preact';
import { FormError } from '../../link-page/form-error';
import { findFormFailure, type ViewProps } from '../invitation-view';
import { PageForm } from '../page-form';
import { AddItemForm } from './add-item-form';
import { AllergyNotice } from './allergy-notice';
import { ClaimedItemRow } from './claimed-item-row';
import { CoverageCard } from './coverage-card';
import { formatDishTagFields } from './dish-tag-fields';
import { ItemSummary } from './item-summary';

// Keeps the page within its size budget on an event with hundreds of items.
const MAX_LISTED_ITEM_COUNT = 30;

interface ItemRowsProps extends ViewProps {
  items: Item[];
  renderRow(item: Item): ComponentChildren;
}

function ItemRows({ view, items, renderRow }: ItemRowsProps) {
  const listedItems = view.query.view === 'all' ? items : items.slice(0, MAX_LISTED_ITEM_COUNT);
  return (
    <>
      {listedItems.map(renderRow)}
      {listedItems.length < items.length && (
        <p class="links">
          <a href="?view=all#items">Show all {items.length}</a>
        </p>
      )}
    </>
  );
}

function getClaimFormId(need: DietaryNeed | undefined): string {
  return need ? `claim-${need}` : 'claim';
}

/**
 * The rows share one form, and one more for each requested need, whose tags it submits. A form per
 * row would double the rows' markup.
 */
function ClaimForms({ items }: { items: Item[] }) {
  return (
    <>
      {[...new Set(items.map(findRequestedNeed))].map((need) => (
        <PageForm
          id={getClaimFormId(need)}
          formName="claim"
          scrollTargetId="items"
          hiddenFields={{ quantity: 1, ...formatDishTagFields(createTagsForNeed(need)) }}
        />
      ))}
    </>
  );
}

function OpenItemRow({ view, item }: ViewProps & { item: Item }) {
  return (
    <div class="row">
      <ItemSummary view={view} item={item} />
      <button
        class="tonal"
        form={getClaimFormId(findRequestedNeed(item))}
        name="itemId"
        value={item.id}
        aria-label={`I'll bring ${item.name}`}
      >
        I'll bring
      </button>
    </div>
  );
}

export function ItemSections({ view }: ViewProps) {
  const otherItems = view.items.filter((item) => !findClaim(item, view.guest.id));
  const openItems = otherItems.filter((item) => item.remainingQuantity > 0);
  const coveredItems = otherItems.filter((item) => item.remainingQuantity === 0);
  const itemFailure = findFormFailure(view, 'item');
  return (
    <section id="items">
      <FormError failure={findFormFailure(view, 'claim') ?? findFormFailure(view, 'neededItem')} />
      {itemFailure && (
        <div class="card list">
          <AddItemForm view={view} />
        </div>
      )}
      {view.claimedItems.length > 0 && (
        <>
          <h2>You're bringing</h2>
          <div class="card list">
            {view.claimedItems.map((claimedItem) => (
              <ClaimedItemRow view={view} {...claimedItem} />
            ))}
          </div>
        </>
      )}
      <ClaimForms items={openItems} />
      {openItems.length > 0 && <h2>Still needed</h2>}
      {hasFood(openItems) && <AllergyNotice view={view} />}
      <div class="card list">
        <ItemRows
          view={view}
          items={openItems}
          renderRow={(item) => <OpenItemRow view={view} item={item} />}
        />
        {coveredItems.length > 0 && (
          <details open={view.query.view === 'all'}>
            <summary>
              <b>Already covered ({coveredItems.length})</b>
            </summary>
            <ItemRows
              view={view}
              items={coveredItems}
              renderRow={(item) => <ItemSummary view={view} item={item} />}
            />
          </details>
        )}
        {!itemFailure && <AddItemForm view={view} />}
      </div>
      <CoverageCard view={view} />
    </section>
  );
}
