import { formatUnknownAllergens, listDishTagLabels } from '@potluck/domain/menu/dish-tags';
import { renderCoverSvg } from '@potluck/theme/covers/render-cover-svg';
import type { HostReport, ReportClaim } from '../../features/exports/get-host-report';
import type { Page } from '../document/send-page';
import { createPrintStyleSheet, PRINT_SCRIPT, PrintButton } from './print-layout';

// Four cards fill a sheet. A card grows with its text, because a clipped allergen would mislead.
const STYLE_SHEET = createPrintStyleSheet(`
  .sprite { position: absolute; width: 0; height: 0 }
  .dish-cards { line-height: 0 }
  .dish-card {
    display: inline-grid; grid-template-rows: 1fr 1fr; width: 3.6in; max-width: 100%; min-height: 4.9in;
    vertical-align: top; break-inside: avoid; background: var(--surface);
    border: 1px dashed var(--borderStrong); font-size: 9.5pt; line-height: 1.3; text-align: center
  }
  @media screen and (max-width: 722px) { .dish-card { display: grid; margin: auto } }
  .face { display: flex; flex-direction: column; padding: .1in }
  .back { transform: rotate(180deg); border-top: 1px dotted var(--borderStrong) }
  .face svg { flex: none; width: 100%; height: .42in; border-radius: 8px }
  .dish { flex: 1; display: grid; align-content: center; gap: 5pt; padding: 4pt 6pt 8pt }
  .dish h2 { font-size: 21pt; line-height: 1.1 }
  .dish h2::first-letter { text-transform: uppercase }
  .dish h2.long { font-size: 14pt }
  .cook { color: var(--textMuted); font: italic 11pt ui-serif, Georgia, serif }
  .tags { display: flex; flex-wrap: wrap; justify-content: center; gap: 3pt; font-weight: 600 }
  .tags span { padding: 1.5pt 7pt; border: 1px solid; border-radius: 9pt }
  .diet { color: var(--success); background: var(--successSurface) }
  .contains { color: var(--warning); background: var(--warningSurface); font-weight: 800 }
  .madeWithout { color: var(--textMuted) }
  .unknown { color: var(--textMuted); font-size: 8pt }
`);

const LONG_NAME_LENGTH = 22;

function DishCardFace({ item, claim, claimant, isBack }: ReportClaim & { isBack?: true }) {
  const name = claim.dishName || item.name;
  const tagLabels = listDishTagLabels(claim);
  return (
    <div class={isBack ? 'face back' : 'face'} aria-hidden={isBack}>
      <div class="dish">
        <h2 class={name.length > LONG_NAME_LENGTH ? 'long' : undefined} dir="auto">
          {name}
        </h2>
        <p class="cook">
          Brought by <bdi>{claimant.displayName}</bdi>
        </p>
        {tagLabels.length > 0 && (
          <p class="tags">
            {tagLabels.map(({ type, text }) => (
              <span key={text} class={type}>
                {text}
              </span>
            ))}
          </p>
        )}
        <p class="unknown">{formatUnknownAllergens(claim)}</p>
      </div>
      <svg aria-hidden>
        <use href="#cover" />
      </svg>
    </div>
  );
}

/** Every claimed food has a card, and so has anything else with a declaration. */
export function buildDishCardsPage({ event, claims }: HostReport): Page {
  const dishes = claims.filter(
    ({ item, claim }) => item.category === 'food' || listDishTagLabels(claim).length > 0,
  );
  return {
    title: `Dish cards · ${event.name}`,
    styleSheet: STYLE_SHEET,
    script: PRINT_SCRIPT,
    body: (
      <main>
        <header class="screen-only">
          <div>
            <h1>Dish cards</h1>
            <p class="muted">
              {dishes.length > 0
                ? 'Cut along the dashes, fold along the dots, and stand each card by its dish.'
                : 'No cards yet. Each dish gets one as soon as someone signs up to bring it.'}
            </p>
          </div>
          <PrintButton />
        </header>
        <svg class="sprite" aria-hidden>
          <symbol
            id="cover"
            viewBox="0 0 800 400"
            preserveAspectRatio="xMidYMid slice"
            dangerouslySetInnerHTML={{ __html: renderCoverSvg(event.coverTheme) }}
          />
        </svg>
        <div class="dish-cards">
          {dishes.map((dish) => (
            <article key={`${dish.item.id}:${dish.claimant.id}`} class="dish-card">
              <DishCardFace {...dish} isBack />
              <DishCardFace {...dish} />
            </article>
          ))}
        </div>
      </main>
    ),
  };
}
