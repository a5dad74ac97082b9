import { html } from 'hono/html';
import { LANGUAGES } from '../common/taxonomy.ts';
import type { PageContext } from './page-context.ts';
import { TRANSLATIONS } from './translations/index.ts';

export const DEFAULT_COVER_PATH = '/static/default-cover.jpg';

/** The `html` tag escapes every interpolated string. */
export type Html = ReturnType<typeof html>;

type PageMetadata = { title: string; description: string; photoPath?: string };

function renderHead(page: PageContext, { title, description, photoPath }: PageMetadata): Html {
  const { config, language, path, translations } = page;
  const linkPreviewPath = photoPath ? `${photoPath}/link-preview.jpg` : DEFAULT_COVER_PATH;
  return html`<head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>${title} | ${translations.appName}</title>
    <meta name="description" content="${description}" />
    <meta property="og:type" content="website" />
    <meta property="og:site_name" content="${translations.appName}" />
    <meta property="og:title" content="${title}" />
    <meta property="og:description" content="${description}" />
    <meta property="og:image" content="${config.publicUrl}${linkPreviewPath}" />
    <meta property="og:url" content="${config.publicUrl}${path}?lang=${language}" />
    <meta name="twitter:card" content="summary_large_image" />
    <link rel="icon" href="/static/icon.png" />
    <link rel="stylesheet" href="/static/pages.css" />
  </head>`;
}

function renderFooter({ language, translations }: PageContext): Html {
  const languageLinks = LANGUAGES.map((linkLanguage) => {
    const { languageName, languageTag } = TRANSLATIONS[linkLanguage];
    const isCurrent = String(linkLanguage === language);
    return html`<a
      href="?lang=${linkLanguage}"
      hreflang="${languageTag}"
      lang="${languageTag}"
      aria-current="${isCurrent}"
    >
      ${languageName}
    </a>`;
  });
  return html`<footer>
    <nav>${languageLinks}</nav>
    <nav>
      <a href="/privacy?lang=${language}">${translations.privacy.title}</a>
      <a href="/account-deletion?lang=${language}">${translations.deletion.title}</a>
    </nav>
  </footer>`;
}

export function renderLayout(page: PageContext, metadata: PageMetadata, content: Html): Html {
  const { appName, languageTag, tagline } = page.translations;
  return html`<!doctype html>
    <html lang="${languageTag}">
      ${renderHead(page, metadata)}
      <body>
        <header class="brand">
          <img src="/static/icon.png" alt="" width="40" height="40" />
          <div>
            <strong>${appName}</strong>
            <p class="secondary">${tagline}</p>
          </div>
        </header>
        <main>${content}</main>
        ${renderFooter(page)}
      </body>
    </html>`;
}
