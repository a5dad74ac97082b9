import { html } from 'hono/html';
import { renderLayout, type Html } from './layout.ts';
import type { PageContext } from './page-context.ts';

function renderStep(page: PageContext, step: Html): Html {
  const { title, introduction } = page.translations.deletion;
  const content = html`<div class="content">
    <h1>${title}</h1>
    ${step}
  </div>`;
  return renderLayout(page, { title, description: introduction }, content);
}

function renderFieldError(errorMessage: string): Html | null {
  return errorMessage ? html`<p id="error" class="field-error" role="alert">${errorMessage}</p>` : null;
}

export function renderEmailStep(page: PageContext, email = '', errorMessage = ''): Html {
  const { deletion } = page.translations;
  const step = html`<p>${deletion.introduction}</p>
    <form method="post">
      <label for="email">${deletion.emailLabel}</label>
      <input
        id="email"
        name="email"
        type="email"
        value="${email}"
        autocomplete="email"
        aria-describedby="error"
        required
      />
      ${renderFieldError(errorMessage)}
      <button class="button">${deletion.sendCode}</button>
    </form>`;
  return renderStep(page, step);
}

export function renderCodeStep(page: PageContext, email: string, errorMessage = ''): Html {
  const { deletion } = page.translations;
  const step = html`<p>${deletion.codeSent}<br /><strong>${email}</strong></p>
    <p class="notice">${deletion.warning}</p>
    <form method="post">
      <input name="email" type="hidden" value="${email}" />
      <label for="code">${deletion.codeLabel}</label>
      <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" aria-describedby="error" required />
      ${renderFieldError(errorMessage)}
      <button class="button destructive">${deletion.confirm}</button>
      <nav><a href="?lang=${page.language}">${deletion.startOver}</a></nav>
    </form>`;
  return renderStep(page, step);
}
