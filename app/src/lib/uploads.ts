const running = new Set<Promise<unknown>>();

/** Counts `upload` as under way until it ends. */
export function trackUpload<Result>(upload: Promise<Result>): Promise<Result> {
  running.add(upload);
  return upload.finally(() => running.delete(upload));
}

/** Settles when the uploads now under way have ended. Null when there are none. */
export const pendingUploads = (): Promise<unknown> | null => (running.size > 0 ? Promise.allSettled(running) : null);
