import { BASE_CSS } from '../document/base-styles';
import { createStyleSheet } from '../document/inline-source';
import type { Page } from '../document/send-page';
import { PRIVACY_SECTIONS } from './privacy-sections';

const STYLE_SHEET = createStyleSheet(
  BASE_CSS,
  `
  .content { padding-block: 32px }
  ul { display: grid; gap: 8px; padding-left: 20px }
  ::marker { color: var(--accent) }
  `,
);

export function buildPrivacyPage(supportEmail: string): Page {
  return {
    title: 'Privacy · Potluck',
    styleSheet: STYLE_SHEET,
    body: (
      <main class="content">
        <h1>Privacy at Potluck</h1>
        <p>Potluck keeps what it needs to plan a gathering, and shows it to the people invited.</p>
        {PRIVACY_SECTIONS.map(({ title, statements }) => (
          <section key={title} class="card">
            <h2>{title}</h2>
            <ul>
              {statements.map((statement) => (
                <li key={statement}>{statement}</li>
              ))}
            </ul>
          </section>
        ))}
        <p>
          Questions? Write to <a href={`mailto:${supportEmail}`}>{supportEmail}</a>.
        </p>
        <a class="button" href="/">
          Open Potluck
        </a>
      </main>
    ),
  };
}
