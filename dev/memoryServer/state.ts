import type { components, operations } from '@/services/api/schema';
import type { DesignSnapshot } from '@core/share';

export type Schemas = components['schemas'];

export interface StoredLink {
  link: Omit<Schemas['ShareLink'], 'projectRevisionId'>;
  snapshot: DesignSnapshot | null;
  unit?: Schemas['Unit'];
}

export interface Account {
  user: Schemas['User'];
  password?: string;
  providerSubject?: string;
  resetCode?: string;
  changeSeq: number;
  /** Keyed by project id. */
  projects: Map<string, { row: Schemas['ProjectRow']; changeSeq: number }>;
  processedRevisionIds: Set<string>;
  /** Newest first. */
  shareLinks: StoredLink[];
  /** Keyed by purchase id. */
  purchases: Map<string, { productId: string | null; expiresAt: Date; inTrial: boolean }>;
  /** Keyed by event id. */
  usageEvents: Map<string, Schemas['UsageEvent']>;
}

export interface ServerState {
  getNow: () => Date;
  createId: () => string;
  providers: Schemas['IdentityProvider'][];
  pageSize: number;
  /** Keyed by e-mail address. */
  accounts: Map<string, Account>;
  /** Keyed by token. */
  sessions: Map<string, Account>;
  sentMail: { to: string; code: string }[];
}

type JsonContent<Message> = Message extends { content: { 'application/json': infer Json } }
  ? Json
  : undefined;
type SuccessContent<Responses> = JsonContent<Responses[keyof Responses & (200 | 201 | 204)]>;

export interface HandlerInput<Body> {
  body: Body;
  pathParam: string;
  query: URLSearchParams;
  token: string;
  /** Refuses the request unless `token` belongs to a session. */
  getAccount: () => Account;
}

/** One function for each operation of the OpenAPI file. */
export type Handlers = {
  [Id in keyof operations]: (
    input: HandlerInput<JsonContent<operations[Id]['requestBody']>>,
  ) => SuccessContent<operations[Id]['responses']>;
};

/** Ends a request with the status and message that the real server has for `code`. */
export class RequestRefusal extends Error {
  constructor(readonly code: Schemas['ErrorCode']) {
    super(code);
  }
}
