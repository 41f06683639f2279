/** The limits of one workspace's cache. */
export interface CacheLimits {
  maxListCount: number;
  /** The serialised list, in UTF-16 code units. */
  maxListLength: number;
  maxDetailCount: number;
  maxFileBytes: number;
  /** This many of the newest documents, and of those to review, are downloaded in advance. */
  recentDocumentCount: number;
  syncPageSize: number;
}

export const DEFAULT_CACHE_LIMITS: CacheLimits = {
  maxListCount: 10_000,
  maxListLength: 24_000_000,
  maxDetailCount: 500,
  maxFileBytes: 200 * 1024 * 1024,
  recentDocumentCount: 20,
  syncPageSize: 250,
};
