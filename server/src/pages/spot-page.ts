import { html } from 'hono/html';
import type { Spot, SpotNews } from '../catalog/schemas.ts';
import { getLocalizedText } from '../common/localized-text.ts';
import { renderJapaneseOriginal, renderParagraph, renderSection } from './components.ts';
import { formatDate, formatDateRange, formatOpeningRule } from './format.ts';
import type { Html } from './layout.ts';
import type { PageContext } from './page-context.ts';
import { renderSharePage } from './share-page.ts';

const MAX_NEWS_COUNT = 3;

/** Returns a notice for each current or upcoming closure. */
function renderClosureNotices({ language, today, translations }: PageContext, news: SpotNews[]): Html[] {
  return news
    .flatMap((newsItem) => newsItem.closure ?? [])
    .filter(({ endDate }) => endDate === null || endDate >= today)
    .map(
      ({ reason, startDate, endDate }) =>
        html`<div class="notice">
          <strong>${translations.closures[reason]}</strong>
          <p>${formatDateRange(startDate, endDate, language)}</p>
        </div>`,
    );
}

function renderNews(page: PageContext, news: SpotNews[]): Html[] {
  return news
    .filter(({ body }) => getLocalizedText(body, page.language) !== '')
    .slice(0, MAX_NEWS_COUNT)
    .map(
      ({ body, postedAt }) =>
        html`<div class="news-item">
          <time class="secondary" datetime="${postedAt}">${formatDate(postedAt, page.language)}</time>
          ${renderParagraph(page, body)}
        </div>`,
    );
}

export function renderSpotPage(page: PageContext, spot: Spot): Html {
  const { cities, genres, sections } = page.translations;
  const openingHours = spot.openingHours.map((rule) => html`<p>${formatOpeningRule(page, rule)}</p>`);
  return renderSharePage(page, {
    appPath: `spots/${spot.id}`,
    name: spot.name,
    description: spot.sights,
    summary: [genres[spot.genre], cities[spot.city]],
    coverSpot: spot,
    notices: renderClosureNotices(page, spot.news),
    sections: [
      renderSection(sections.sights, [renderParagraph(page, spot.sights)]),
      renderSection(sections.hours, [...openingHours, renderParagraph(page, spot.hoursNote)]),
      renderSection(sections.fee, [renderParagraph(page, spot.feeText)]),
      renderSection(sections.location, [
        renderParagraph(page, spot.addressText),
        renderJapaneseOriginal(page, spot.addressText, 'secondary'),
      ]),
      renderSection(sections.access, [renderParagraph(page, spot.access)]),
      renderSection(sections.contact, [
        spot.phone ? html`<p><a href="tel:${spot.phone}">${spot.phone}</a></p>` : null,
        spot.website ? html`<p><a href="${spot.website}">${spot.website}</a></p>` : null,
      ]),
      renderSection(sections.news, renderNews(page, spot.news)),
    ],
  });
}
