declare module "node-ical/lib/tz-utils.js" {
  const zones: {
    /** Knows Windows' names for zones, and the labels that Outlook writes in their place. */
    resolveTZID(name: string): { iana?: string; offsetMinutes?: number };
  };
  export default zones;
}
