import { html } from 'hono/html';
import type { Spot } from '../catalog/schemas.ts';
import { getLocalizedText, type LocalizedText } from '../common/localized-text.ts';
import { renderAppLinks, renderJapaneseOriginal } from './components.ts';
import { DEFAULT_COVER_PATH, renderLayout, type Html } from './layout.ts';
import type { PageContext } from './page-context.ts';

type SharedItem = {
  appPath: string;
  name: LocalizedText;
  description: LocalizedText;
  summary: string[];
  /** The spot whose first photo is the cover. */
  coverSpot: Spot | undefined;
  notices: Html[];
  sections: (Html | null)[];
};

/** The layout that spots, courses and events have in common. */
export function renderSharePage(page: PageContext, item: SharedItem): Html {
  const title = getLocalizedText(item.name, page.language);
  const summary = item.summary.join(' · ');
  const description = getLocalizedText(item.description, page.language) || summary;
  const photoPath = item.coverSpot?.photos[0];
  const coverCredit = item.coverSpot?.photoCredits[0];
  const content = html`<img class="cover" src="${photoPath ?? DEFAULT_COVER_PATH}" alt="" />
    <article class="content">
      <header>
        <h1>${title}</h1>
        ${renderJapaneseOriginal(page, item.name, 'japanese-name')}
        <p class="summary">${summary}</p>
      </header>
      ${item.notices} ${renderAppLinks(page, item.appPath)} ${item.sections}
      ${coverCredit && html`<p class="secondary">${page.translations.photoCreditLabel} ${coverCredit}</p>`}
    </article>`;
  return renderLayout(page, { title, description, photoPath }, content);
}
