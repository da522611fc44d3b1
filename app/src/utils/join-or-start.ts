/** Gives the work that is running under a name, or else starts it. */
export function joinOrStart<T>(running: Map<string, Promise<T>>, name: string, start: () => Promise<T>): Promise<T> {
  const work = running.get(name) ?? start().finally(() => running.delete(name));
  running.set(name, work);
  return work;
}
