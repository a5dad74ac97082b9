import { html } from 'hono/html';
import { renderSection } from './components.ts';
import { renderLayout, type Html } from './layout.ts';
import type { PageContext } from './page-context.ts';

export function renderPrivacyPage(page: PageContext): Html {
  const { title, introduction, sections } = page.translations.privacy;
  const { contactEmail } = page.config;
  const contactLink = contactEmail ? html`<a href="mailto:${contactEmail}">${contactEmail}</a>` : null;
  const content = html`<article class="content">
    <h1>${title}</h1>
    <p>${introduction}</p>
    ${sections.map((section) => renderSection(section.title, [html`<p>${section.body}</p>`]))}
    ${renderSection(page.translations.sections.contact, [contactLink])}
  </article>`;
  return renderLayout(page, { title, description: introduction }, content);
}
