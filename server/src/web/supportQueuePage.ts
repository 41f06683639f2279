import {z} from 'zod';
import {
  countWaitingThreads,
  listThreads,
  type ThreadState,
  type ThreadSummary,
} from '../chat/supportConsole.ts';
import {renderAvatar, renderHeading} from './components.ts';
import type {WebRequest} from './defineWebRoute.ts';
import {renderAge} from './formatTime.ts';
import {html, type Html} from './html.ts';
import type {Page} from './layout.ts';

const REFRESH_INTERVAL_SECONDS = 60;
const PREVIEW_LENGTH = 200;

const querySchema = z.object({
  state: z.enum(['waiting', 'answered']).catch('waiting'),
  page: z.coerce.number().int().min(1).max(10_000).catch(1),
});

const EMPTY_TEXTS: Record<ThreadState, [title: string, description: string]> = {
  waiting: ['Nobody is waiting', 'New messages appear here. The page refreshes every minute.'],
  answered: ['No answered chats yet', 'A chat moves here once you reply to it.'],
};

function renderThreadRow({thread, user, workspaceName, lastMessage}: ThreadSummary): Html {
  const preview = lastMessage.text.slice(0, PREVIEW_LENGTH) || 'Image';
  return html`<li class="row thread">
    ${renderAvatar(user.displayName)}
    <div class="row-content">
      <p class="one-line">
        <a href="/web/support/threads/${thread.id}"><strong>${user.displayName}</strong></a>
        <span class="secondary small">· ${workspaceName}</span>
      </p>
      <p class="secondary small one-line">${lastMessage.fromSupport && 'Support: '}${preview}</p>
    </div>
    <span class="chip ${thread.waitingSince && 'warning'}"
      >${renderAge(thread.waitingSince ?? thread.lastMessageAt)}</span
    >
  </li>`;
}

function renderThreads(state: ThreadState, summaries: ThreadSummary[]): Html {
  const [title, description] = EMPTY_TEXTS[state];
  return summaries.length > 0
    ? html`<ul class="list">
        ${summaries.map(renderThreadRow)}
      </ul>`
    : html`<section class="card empty">
        <h2>${title}</h2>
        <p class="secondary">${description}</p>
      </section>`;
}

export async function renderSupportQueuePage({
  context,
  fields,
  response,
}: WebRequest): Promise<Page> {
  const {state, page} = querySchema.parse(fields);
  const {items, hasMore} = await listThreads(context.database, state, page - 1);
  const waitingCount = await countWaitingThreads(context.database);
  const renderTab = (tabState: ThreadState, label: string): Html =>
    html`<a
      href="/web/support?state=${tabState}"
      aria-current="${tabState === state ? 'page' : 'false'}"
      >${label}</a
    >`;
  const renderPageLink = (pageNumber: number, label: string): Html =>
    html`<a class="button tonal" href="/web/support?state=${state}&amp;page=${pageNumber}"
      >${label}</a
    >`;

  response.set('Refresh', String(REFRESH_INTERVAL_SECONDS));
  return {
    title: waitingCount > 0 ? `(${waitingCount}) Support` : 'Support',
    content: html`
      ${renderHeading('Support', 'Chats from the app, longest wait first. Documents stay private.')}
      <nav class="tabs" aria-label="Chats">
        ${renderTab('waiting', `Waiting (${waitingCount})`)} ${renderTab('answered', 'Answered')}
      </nav>
      ${renderThreads(state, items)}
      ${
        (page > 1 || hasMore) &&
        html`<div class="actions">
          ${page > 1 && renderPageLink(page - 1, 'Previous')}
          ${hasMore && renderPageLink(page + 1, 'Next')}
        </div>`
      }
    `,
  };
}
