export type FeedFetcher = object;
export const createFeedFetcher = (): FeedFetcher => ({});
