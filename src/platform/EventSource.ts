export interface EventSourceRequest {
  url: string;
  headers: Record<string, string>;
  onOpen(): void;
  /** Receives the `data` field of each unnamed (`message`) event. */
  onMessage(data: string): void;
  /** Called once when the connection fails or ends. `status` is null without an HTTP error. */
  onClose(status: number | null): void;
}

/** One server-sent events connection. Reconnection is the caller's responsibility. */
export interface EventSource {
  /** Returns a function that closes the connection without calling `onClose`. */
  openConnection(request: EventSourceRequest): () => void;
}
