import { html } from 'hono/html';
import type { Course, Spot } from '../catalog/schemas.ts';
import { renderParagraph, renderSection, renderSpotLink } from './components.ts';
import { formatQuantity } from './format.ts';
import type { Html } from './layout.ts';
import type { PageContext } from './page-context.ts';
import { renderSharePage } from './share-page.ts';

/** Skips the stops that are not among visibleSpots. */
export function renderCoursePage(page: PageContext, course: Course, visibleSpots: Spot[]): Html {
  const { sections, walkingCourse } = page.translations;
  const stops = course.stopSpotIds.flatMap((spotId) => visibleSpots.find((spot) => spot.id === spotId) ?? []);
  const stopItems = stops.map((spot) => html`<li>${renderSpotLink(page, spot)}</li>`);
  const stopList = html`<ol class="stops">
    ${stopItems}
  </ol>`;
  return renderSharePage(page, {
    appPath: `courses/${course.id}`,
    name: course.title,
    description: course.description,
    summary: [
      walkingCourse,
      formatQuantity(course.distanceKm, 'kilometer', page.language),
      formatQuantity(course.durationMin, 'minute', page.language),
    ],
    coverSpot: stops.find((spot) => spot.photos.length > 0),
    notices: [],
    sections: [
      renderSection(sections.about, [renderParagraph(page, course.description)]),
      stops.length > 0 ? renderSection(sections.stops, [stopList]) : null,
    ],
  });
}
