import type {EventSource, EventSourceRequest} from '../../src/platform/EventSource';
import type {PreviewNetwork} from './previewNetwork';

async function readMessages(
  body: NonNullable<Response['body']>,
  onMessage: (data: string) => void,
): Promise<void> {
  const reader = body.pipeThrough(new TextDecoderStream()).getReader();
  let partialLine = '';
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    const lines = (partialLine + chunk.value).split('\n');
    partialLine = lines.pop() ?? '';
    lines
      .filter(line => line.startsWith('data:'))
      .forEach(line => onMessage(line.slice('data:'.length).trim()));
  }
}

/** The browser's own EventSource cannot send an Authorization header. */
export function createPreviewEventSource(network: PreviewNetwork): EventSource {
  /** Resolves to the HTTP error status, or to null when the stream ends. */
  async function readStream(
    request: EventSourceRequest,
    signal: AbortSignal,
  ): Promise<number | null> {
    const response = await network.fetchResource(request.url, {headers: request.headers, signal});
    if (!response.ok || !response.body) {
      return response.status;
    }
    request.onOpen();
    await readMessages(response.body, request.onMessage);
    return null;
  }

  return {
    openConnection(request) {
      const controller = new AbortController();
      readStream(request, controller.signal)
        .catch(() => null)
        .then(status => !controller.signal.aborted && request.onClose(status));
      return () => controller.abort();
    },
  };
}
