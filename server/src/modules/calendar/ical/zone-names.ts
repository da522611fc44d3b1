import { FixedOffsetZone, IANAZone, type Zone } from "luxon";
import { WINDOWS_TO_IANA_MAP } from "windows-iana";

const WHOLE_WORLD = "001";

const cityOf = (iana: string) => iana.replace(/.*\//, "").replaceAll("_", " ");

const KNOWN_NAMES: (readonly [string, string])[] = [
  ...WINDOWS_TO_IANA_MAP.flatMap(({ iana }) => iana.map((zone) => [cityOf(zone), zone] as const)),
  ...WINDOWS_TO_IANA_MAP.filter(({ territory }) => territory === WHOLE_WORLD).map(
    ({ windowsName, iana }) => [windowsName, iana[0]] as const,
  ),
  // The table's own cities for these have since changed their clocks.
  ["Central Asia Standard Time", "Asia/Bishkek"],
  ["Mountain Standard Time (Mexico)", "America/Mazatlan"],
  // Outlook labels these by region, and most others by their cities.
  ["Coordinated Universal Time", "UTC"],
  ["Atlantic Time", "America/Halifax"],
  ["Newfoundland", "America/St_Johns"],
  ["Eastern Time", "America/New_York"],
  ["Indiana", "America/Indiana/Indianapolis"],
  ["Central Time", "America/Chicago"],
  ["Mountain Time", "America/Denver"],
  ["Pacific Time", "America/Los_Angeles"],
  ["Alaska", "America/Anchorage"],
];
const ZONES_BY_NAME = new Map(KNOWN_NAMES.map(([name, zone]) => [name.toLowerCase(), zone]));

/** The zone of an IANA name, a Windows name, or a label of Outlook's: `(UTC+01:00) Amsterdam, Berlin`. */
export function regionNamed(name: string): Zone | null {
  const places = name.replace(/^\([^)]*\)/, "").split(/[(),:;]/);
  const known = [name, ...places].map((place) => ZONES_BY_NAME.get(place.trim().toLowerCase())).find(Boolean);
  // Luxon keeps a formatter for each spelling, for good.
  const iana = IANAZone.isValidZone(name) ? name.toLowerCase() : known;
  return iana ? IANAZone.create(iana) : null;
}

/** The offset that a name starts with: `UTC+02:00`, `(GMT-4) Somewhere`, `+0530`. */
export function fixedZoneNamed(name: string): Zone | null {
  const [, hours, minutes = "00"] = /^\(?(?:UTC|GMT)? ?([+-]\d\d?):?(\d\d)?(?:\)|$)/i.exec(name) ?? [];
  return hours ? FixedOffsetZone.parseSpecifier(`UTC${hours}:${minutes}`) : null;
}
