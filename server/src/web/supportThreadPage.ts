import {randomUUID} from 'node:crypto';
import {sequenceNumberSchema} from '../chat/schemas.ts';
import {getThreadSummary, type ThreadSummary} from '../chat/supportConsole.ts';
import type {ChatMessageRow} from '../chat/tables.ts';
import {listMessages} from '../chat/threads.ts';
import {MAX_CHAT_MESSAGE_LENGTH} from '../domain/limits.ts';
import {ROLE_LABELS} from '../domain/roleLabels.ts';
import {renderAlert, renderField, renderForm, renderHeading} from './components.ts';
import {getIdParameter, type WebRequest} from './defineWebRoute.ts';
import {renderAge} from './formatTime.ts';
import {html, type Html} from './html.ts';
import type {Page} from './layout.ts';

const MESSAGE_PAGE_SIZE = 50;

function renderMessage({thread, user}: ThreadSummary, message: ChatMessageRow): Html {
  const {id, fromSupport, text, image, sequenceNumber, sentAt} = message;
  const imageUrl = `/web/support/images/${id}`;
  const isRead = fromSupport && sequenceNumber <= thread.readSequenceNumber;
  return html`<li class="message ${fromSupport && 'reply'}">
    ${image && html`<a href="${imageUrl}"><img src="${imageUrl}" alt="Image from ${user.displayName}" width="${image.width}" height="${image.height}" /></a>`}
    ${text && html`<p class="bubble" dir="auto">${text}</p>`}
    <p class="secondary small">
      ${fromSupport ? 'Support' : user.displayName} · ${renderAge(sentAt)} ${isRead && '· Read'}
    </p>
  </li>`;
}

function renderReplyForm(
  {fields, csrfToken}: WebRequest,
  {thread}: ThreadSummary,
  error?: string,
): Html {
  const path = `/web/support/threads/${thread.id}`;
  const textField = renderField(
    {name: 'text', label: 'Your reply', error},
    attributes =>
      html`<textarea ${attributes} rows="4" maxlength="${MAX_CHAT_MESSAGE_LENGTH}" required>
${error && fields.text}</textarea>`,
  );
  return renderForm(
    `${path}/reply`,
    csrfToken,
    html`${textField}
      <div class="actions">
        <button class="button">Send reply</button>
        ${thread.waitingSince ? html`<button class="button plain" formaction="${path}/dismiss" formnovalidate>No reply needed</button>` : html`<a class="button plain" href="/web/support">Back to waiting chats</a>`}
      </div>`,
    {idempotencyKey: randomUUID(), seenSequenceNumber: String(thread.lastSequenceNumber)},
  );
}

export async function renderSupportThreadPage(
  webRequest: WebRequest,
  error?: string,
): Promise<Page> {
  const {context, fields, request} = webRequest;
  const summary = await getThreadSummary(context.database, getIdParameter(request));
  const {thread, user, workspaceName, membership} = summary;
  const path = `/web/support/threads/${thread.id}`;
  const cursor = sequenceNumberSchema.safeParse(fields.cursor).data;
  const messages = await listMessages(context.database, thread.id, {
    cursor,
    limit: MESSAGE_PAGE_SIZE,
  });
  const oldestSequenceNumber = messages.at(-1)?.sequenceNumber ?? 1;
  const isMember = membership?.status === 'active';
  const role = isMember ? ROLE_LABELS[membership.role] : 'Former member';
  return {
    title: `Chat with ${user.displayName}`,
    status: error ? 422 : 200,
    content: html`
      <div>
        <a class="button plain" href="/web/support">‹ All chats</a>
        ${renderHeading(user.displayName, `${user.email} · ${role} of ${workspaceName}`)}
      </div>
      ${oldestSequenceNumber > 1 && html`<a class="button tonal" href="${path}?cursor=${oldestSequenceNumber}">Earlier messages</a>`}
      <ol class="card messages">
        ${messages.toReversed().map(message => renderMessage(summary, message))}
      </ol>
      ${!isMember && renderAlert('warning', 'They have left this workspace and won’t see a reply. Write to their email address instead.')}
      ${
        cursor
          ? html`<a class="button tonal" href="${path}">Latest messages</a>`
          : html`<section class="card" id="reply">
              ${renderReplyForm(webRequest, summary, error)}
            </section>`
      }
    `,
  };
}
