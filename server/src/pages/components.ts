import { html } from 'hono/html';
import type { Spot } from '../catalog/schemas.ts';
import { getLocalizedText, type LocalizedText } from '../common/localized-text.ts';
import { DEFAULT_COVER_PATH, type Html } from './layout.ts';
import type { PageContext } from './page-context.ts';

/** Returns null when text is missing in the page's language and its fallbacks. */
export function renderParagraph({ language }: PageContext, text: LocalizedText): Html | null {
  const translation = getLocalizedText(text, language);
  return translation ? html`<p class="multiline">${translation}</p>` : null;
}

/** Returns null when every child is null. */
export function renderSection(title: string, children: (Html | null)[]): Html | null {
  if (children.every((child) => child === null)) return null;
  return html`<section>
    <h2>${title}</h2>
    ${children}
  </section>`;
}

/** Returns the Japanese original, which matches local signs, unless the page already shows it. */
export function renderJapaneseOriginal({ language }: PageContext, text: LocalizedText, className: string): Html | null {
  if (!text.ja || getLocalizedText(text, language) === text.ja) return null;
  return html`<p class="${className}" lang="ja">${text.ja}</p>`;
}

export function renderSpotLink(page: PageContext, spot: Spot): Html {
  return html`<a class="spot-link" href="/share/spots/${spot.id}?lang=${page.language}">
    <img src="${spot.photos[0] ?? DEFAULT_COVER_PATH}?size=list" alt="" />
    <div>
      <strong>${getLocalizedText(spot.name, page.language)}</strong>
      ${renderJapaneseOriginal(page, spot.name, 'japanese-name')}
    </div>
  </a>`;
}

/** Links to appPath in the app, and to the stores that are configured. */
export function renderAppLinks({ config, translations }: PageContext, appPath: string): Html {
  return html`<div>
    <a class="button" href="kumoji://${appPath}">${translations.openInApp}</a>
    <nav>
      ${config.appStoreUrl && html`<a href="${config.appStoreUrl}">App Store</a>`}
      ${config.playStoreUrl && html`<a href="${config.playStoreUrl}">Google Play</a>`}
    </nav>
  </div>`;
}
