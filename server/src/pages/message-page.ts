import { html } from 'hono/html';
import { renderLayout, type Html } from './layout.ts';
import type { PageContext } from './page-context.ts';

type PageMessage = { title: string; body: string; mascotPose: 'searching' | 'waving' | 'error'; action?: Html };

export function renderMessagePage(page: PageContext, { title, body, mascotPose, action }: PageMessage): Html {
  const content = html`<div class="content centered">
    <img src="/static/mascot-${mascotPose}.webp" alt="" width="180" height="180" />
    <h1>${title}</h1>
    <p>${body}</p>
    ${action}
  </div>`;
  return renderLayout(page, { title, description: body }, content);
}
