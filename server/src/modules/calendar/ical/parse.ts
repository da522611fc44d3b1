import ICAL from "ical.js";

import { MAX_FEED_EVENTS } from "@peer-rental/core/calendar";

import { UnreadableCalendar, written } from "./unreadable.ts";

/** The jCal form of a property and of a component (RFC 7265). */
export type Property = [
  name: string,
  parameters: { tzid?: string; range?: string; fbtype?: string },
  type: string,
  ...values: unknown[],
];
export type Component = [name: string, properties: Property[], components: Component[]];

/** One component of a file that may hold busy time. */
export interface Entry {
  /** Its lines about time. */
  source: string;
  /** Its summary, which is used only to tell the owner that it was skipped. */
  title: string;
}

// Many programs write a date without saying that it is one.
ICAL.design.strict = false;

const NEEDED_LINE =
  /\n((?:BEGIN|END|UID|SUMMARY|SEQUENCE|STATUS|TRANSP|DTSTART|DTEND|DURATION|RRULE|RDATE|EXDATE|RECURRENCE-ID|FREEBUSY|TZID|TZOFFSETFROM|TZOFFSETTO|X-MICROSOFT-CDO-ALLDAYEVENT)[;:][^\n]*)/gi;
const SUMMARY = /^SUMMARY[^:]*:/i;
const FREE_TEXT = /^(UID|TZID)/i;
const COMPONENT_EDGE = /^(BEGIN|END):/i;
const REAL_COMPONENT = /:(V[A-Z]+|STANDARD|DAYLIGHT|AVAILABLE)$/;
const BUSY_COMPONENT = /^BEGIN:(VEVENT|VFREEBUSY|VAVAILABILITY)$/;

const damaged = () => new UnreadableCalendar("That calendar is damaged. Export it again.");
const notACalendar = () =>
  new UnreadableCalendar("That isn't a calendar. Use the iCalendar (.ics) file or address that it offers.");

/**
 * Cuts a file into its components, so that each is parsed alone and one bad event spoils no other. Only lines about
 * time are kept, so a description that was badly escaped does no harm.
 */
export function splitCalendar(text: string): { entries: Entry[]; zones: string[] } {
  const [entries, zones]: [Entry[], string[]] = [[], []];
  let open: string[] = [];
  let [depth, line, title] = [0, "", ""];
  for (const [, asWritten = ""] of unfold(text).matchAll(NEEDED_LINE)) {
    if (SUMMARY.test(asWritten)) {
      title ||= asWritten.replace(SUMMARY, "");
      continue;
    }
    const tidied = tidy(asWritten);
    const isEdge = COMPONENT_EDGE.test(tidied);
    // A line with no value, such as an empty `RRULE:`, says nothing.
    if (tidied.endsWith(":") || (isEdge && !REAL_COMPONENT.test(tidied))) continue;

    const isFirst = line === "";
    line = isEdge ? tidied.toUpperCase() : tidied;
    if (isFirst && line !== "BEGIN:VCALENDAR") throw notACalendar();
    if (line === "BEGIN:VEVENT" && depth !== 1) throw damaged();
    open.push(line);
    if (isEdge) depth += line.startsWith("BEGIN") ? 1 : -1;
    if (depth > 1) continue;

    if (open[0] === "BEGIN:VTIMEZONE") zones.push(open.join("\n"));
    if (BUSY_COMPONENT.test(open[0] ?? "") && entries.push({ source: open.join("\n"), title }) > MAX_FEED_EVENTS) {
      throw new UnreadableCalendar(
        `That calendar has more than ${written(MAX_FEED_EVENTS)} events. Export fewer years.`,
      );
    }
    [open, title] = [[], ""];
  }
  if (line === "") throw notACalendar();
  if (line !== "END:VCALENDAR") throw new UnreadableCalendar("That calendar is cut short. Export it again.");
  if (depth !== 0) throw damaged();
  return { entries, zones };
}

export const joinCalendar = (sources: string[]): string => ["BEGIN:VCALENDAR", ...sources, "END:VCALENDAR"].join("\n");

/** The text with one `\n` before each whole line. */
const unfold = (text: string) =>
  `\n${text.trimStart()}`
    .split(/[\r\n]+/)
    .join("\n")
    .split(/\n[ \t]/)
    .join("");

/** Editors leave spaces at the ends of lines, and so inside a folded value. Only names have spaces, or a letter case. */
function tidy(line: string): string {
  if (FREE_TEXT.test(line)) return line.trimEnd();
  const valueAt = line.lastIndexOf(":");
  if (!/[\sa-z]/.test(line.slice(valueAt))) return line;
  return line.slice(0, valueAt) + line.slice(valueAt).replace(/\s+/g, "").toUpperCase();
}

export const parseComponent = (source: string) => ICAL.parse(source) as Component;

/** Files may define hundreds of zones that they never use, so a name is found without parsing its definition. */
export const zoneNameIn = (source: string): string => unescaped(/\nTZID[^:\n]*:(.*)/i.exec(source)?.[1] ?? "");

export const unescaped = (text: string): string =>
  text
    .replace(/\\n/gi, " ")
    .replace(/\\([\\;,])/g, "$1")
    .trim();

export const propertiesOf = ([, properties]: Component, name: string): Property[] =>
  properties.filter((property) => property[0] === name);

export const textOf = (component: Component, name: string): string =>
  String(propertiesOf(component, name)[0]?.[3] ?? "").trim();
