import {isPendingStatus} from '../../server/src/domain/documentState';
import type {ExtractionOutcome} from '../../server/src/domain/extractionResult';
import type {ProblemCode} from '../../server/src/domain/problems';
import type {EventSource, EventSourceRequest} from '../../src/platform/EventSource';
import type {ServerEvent} from '../../src/services/events/createEventsClient';
import type {User, Workspace} from '../../src/types/api';
import type {RequestConnection, RequestHandler} from './createHttpAdapter';
import {FakeProblem} from './defineRoute';
import {
  createExtraction,
  type FakeDocument,
  insertDocument,
  processDocument,
  updateDocument,
} from './documents';
import {
  createProblemResponse,
  type FakeRequest,
  type FakeResponse,
  findUser,
  routeRequest,
} from './routeRequest';
import {addUser, addWorkspace, createState, type FakeState} from './state';

/** `network_error` drops the request. `lost_response` handles it and drops the response. */
export type Failure = ProblemCode | 'network_error' | 'lost_response' | FakeResponse;

/** Matches the start of "METHOD /path", such as `POST /uploads`. The empty string matches all. */
export type RequestPattern = string;

export interface StalledRequest extends RequestConnection {
  request: FakeRequest;
  resume(): void;
}

export interface FakeServer {
  state: FakeState;
  /** The default user, who owns `workspace`. */
  user: User;
  workspace: Workspace;
  eventSource: EventSource;
  handleRequest: RequestHandler;
  /** Returns the requests received so far, in order. */
  getRequests(pattern?: RequestPattern): FakeRequest[];
  /** Returns the stalled requests whose client is still waiting. */
  getStalledRequests(): StalledRequest[];
  failRequests(pattern: RequestPattern, failure: Failure, requestCount?: number): void;
  stallRequests(pattern: RequestPattern): void;
  stallUploads(): void;
  /** Removes every failure and stall, and answers the stalled requests. */
  resumeRequests(): void;
  publishEvent(event: ServerEvent): void;
  /** Ends every event stream, as a restart of the server does. */
  closeEventStreams(): void;
  /** Adds a workspace for the default user. */
  addWorkspace(overrides?: Partial<Workspace>): Workspace;
  /** Removes the default user from a workspace without publishing an event. */
  revokeMembership(workspaceId: string): void;
  revokeTokens(): void;
  /** Adds a processed document to `workspace` without publishing an event. */
  addDocument(overrides?: Partial<FakeDocument>, outcome?: ExtractionOutcome): FakeDocument;
  /** Gives every queued document this result and publishes the changes. */
  processDocuments(outcome?: ExtractionOutcome): void;
}

function matchesPattern({method, path}: FakeRequest, pattern: RequestPattern): boolean {
  return `${method.toUpperCase()} ${path}`.startsWith(pattern);
}

export function createFakeServer(): FakeServer {
  const state = createState();
  const user = addUser(state, 'owner@example.com', 'Demo Owner');
  const workspace = addWorkspace(state, user);
  const requests: FakeRequest[] = [];
  const streams = new Set<EventSourceRequest>();
  const stalledRequests = new Set<StalledRequest>();
  let stallPatterns: RequestPattern[] = [];
  let failureRules: Array<{pattern: RequestPattern; failure: Failure; remainingCount: number}> = [];

  function publishEvent(event: ServerEvent): void {
    [...streams].forEach(stream => stream.onMessage(JSON.stringify(event)));
  }

  function stallRequest(request: FakeRequest, connection: RequestConnection): Promise<void> {
    return new Promise(resolve => {
      const stalledRequest = {
        ...connection,
        request,
        resume() {
          stalledRequests.delete(stalledRequest);
          resolve();
        },
      };
      stalledRequests.add(stalledRequest);
      connection.signal.addEventListener('abort', () => stalledRequests.delete(stalledRequest));
    });
  }

  function takeFailure(request: FakeRequest): Failure | undefined {
    const rule = failureRules.find(
      ({pattern, remainingCount}) => remainingCount > 0 && matchesPattern(request, pattern),
    );
    if (rule) {
      rule.remainingCount -= 1;
    }
    return rule?.failure;
  }

  const handleRequest: RequestHandler = async (request, connection) => {
    requests.push(request);
    if (stallPatterns.some(pattern => matchesPattern(request, pattern))) {
      await stallRequest(request, connection);
    }
    const failure = takeFailure(request);
    if (failure === undefined || failure === 'lost_response') {
      connection.reportProgress(1);
      const response = await routeRequest(state, request, publishEvent);
      return failure ? null : response;
    }
    if (failure === 'network_error') {
      return null;
    }
    return typeof failure === 'string' ? createProblemResponse(new FakeProblem(failure)) : failure;
  };

  function openConnection(stream: EventSourceRequest): () => void {
    let isClosed = false;
    Promise.resolve().then(() => {
      if (isClosed) {
        return;
      }
      if (findUser(state, stream.headers.Authorization)) {
        streams.add(stream);
        stream.onOpen();
      } else {
        stream.onClose(401);
      }
    });
    return () => {
      isClosed = true;
      streams.delete(stream);
    };
  }

  return {
    state,
    user,
    workspace,
    eventSource: {openConnection},
    handleRequest,
    publishEvent,
    getRequests: (pattern = '') => requests.filter(request => matchesPattern(request, pattern)),
    getStalledRequests: () => [...stalledRequests],
    failRequests(pattern, failure, requestCount = Infinity) {
      failureRules.push({pattern, failure, remainingCount: requestCount});
    },
    stallRequests: pattern => stallPatterns.push(pattern),
    stallUploads: () => stallPatterns.push('POST /uploads'),
    resumeRequests() {
      failureRules = [];
      stallPatterns = [];
      [...stalledRequests].forEach(({resume}) => resume());
    },
    closeEventStreams: () => [...streams].forEach(stream => stream.onClose(null)),
    addWorkspace: overrides => addWorkspace(state, user, overrides),
    revokeMembership(workspaceId) {
      for (const membership of state.memberships) {
        if (membership.userId === user.id && membership.workspace.id === workspaceId) {
          membership.isRevoked = true;
        }
      }
    },
    addDocument(overrides = {}, outcome = createExtraction()) {
      const document = insertDocument(state, {
        workspaceId: workspace.id,
        uploaderId: user.id,
        ...overrides,
      });
      return updateDocument(processDocument(state, document, outcome), overrides);
    },
    processDocuments(outcome = createExtraction()) {
      for (const document of state.documents.filter(({status}) => isPendingStatus(status))) {
        const {id, workspaceId} = processDocument(state, document, outcome);
        publishEvent({type: 'document.changed', workspaceId, documentId: id});
      }
    },
    revokeTokens: () => state.userIdsByToken.clear(),
  };
}
