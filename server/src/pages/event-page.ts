import { html } from 'hono/html';
import type { GuideEvent, Spot } from '../catalog/schemas.ts';
import { renderParagraph, renderSection, renderSpotLink } from './components.ts';
import { formatDateRange } from './format.ts';
import type { Html } from './layout.ts';
import type { PageContext } from './page-context.ts';
import { renderSharePage } from './share-page.ts';

export function renderEventPage(page: PageContext, event: GuideEvent, venue: Spot | undefined): Html {
  const { cities, eventEnded, sections } = page.translations;
  return renderSharePage(page, {
    appPath: `events/${event.id}`,
    name: event.title,
    description: event.description,
    summary: [formatDateRange(event.startDate, event.endDate, page.language), cities[event.city]],
    coverSpot: venue,
    notices: event.endDate < page.today ? [html`<p class="notice">${eventEnded}</p>`] : [],
    sections: [
      renderSection(sections.about, [renderParagraph(page, event.description)]),
      venue ? renderSection(sections.venue, [renderSpotLink(page, venue)]) : null,
      renderSection(sections.source, [renderParagraph(page, event.sourceNote)]),
    ],
  });
}
