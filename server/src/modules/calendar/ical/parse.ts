import ICAL from "ical.js";

import { MAX_FEED_EVENTS, MAX_FEED_EVENT_LENGTH } from "@peer-rental/core/calendar";

import type { Effort } from "./effort.ts";
import { UnreadableCalendar, tooManyEvents } from "./unreadable.ts";

/** The jCal form of a property and of a component (RFC 7265). */
export type Property = [
  name: string,
  parameters: { tzid?: string; range?: string },
  type: string,
  ...values: unknown[],
];
export type Component = [name: string, properties: Property[], components: Component[]];

// Many programs write a date without saying that it is one.
ICAL.design.strict = false;

const NEEDED_LINE =
  /\n((?:BEGIN|END|UID|SEQUENCE|STATUS|TRANSP|DTSTART|DTEND|DURATION|RRULE|RDATE|EXDATE|RECURRENCE-ID|TZID|TZOFFSETFROM|TZOFFSETTO|X-MICROSOFT-CDO-ALLDAYEVENT)[;:][^\n]*)/gi;
const FREE_TEXT = /^(UID|TZID)/i;
const COMPONENT_EDGE = /^(BEGIN|END):/i;
const REAL_COMPONENT = /:(V[A-Z]+|STANDARD|DAYLIGHT)$/;
const MAX_LINE_PARAMETERS_LENGTH = 500;
const SLICE_LENGTH = 65_536;

const damaged = (cause?: unknown) => new UnreadableCalendar("That calendar is damaged. Export it again.", { cause });
const notACalendar = () =>
  new UnreadableCalendar("That isn't a calendar. Use the iCalendar (.ics) file or address that it offers.");
const eventTooLong = () =>
  new UnreadableCalendar("That calendar has an event whose list of dates is too long. Split the series in two.");

/**
 * The source of each event and zone definition in a file. Only lines about time are kept, so guests' names go no
 * further than here, and a description that was badly escaped spoils nothing.
 */
export async function splitCalendar(text: string, effort: Effort): Promise<{ events: string[]; zones: string[] }> {
  const [events, zones]: [string[], string[]] = [[], []];
  let open: string[] = [];
  let [depth, length, line] = [0, 0, ""];
  for (const [, written = ""] of (await unfold(text, effort)).matchAll(NEEDED_LINE)) {
    effort.spend("line");
    const isFirst = line === "";
    if ((length += written.length) > MAX_FEED_EVENT_LENGTH) throw isFirst ? notACalendar() : eventTooLong();
    effort.spend("character", written.length);
    const tidied = tidy(written);
    const isEdge = COMPONENT_EDGE.test(tidied);
    if (isEdge && !REAL_COMPONENT.test(tidied)) continue;

    line = isEdge ? tidied.toUpperCase() : tidied;
    if (isFirst && line !== "BEGIN:VCALENDAR") throw notACalendar();
    if (line.lastIndexOf(";") > MAX_LINE_PARAMETERS_LENGTH || (line === "BEGIN:VEVENT" && depth !== 1)) throw damaged();
    open.push(line);
    if (isEdge) depth += line.startsWith("BEGIN") ? 1 : -1;
    if (depth > 1) continue;

    if (open[0] === "BEGIN:VEVENT" && events.push(open.join("\n")) > MAX_FEED_EVENTS) throw tooManyEvents();
    if (open[0] === "BEGIN:VTIMEZONE") zones.push(open.join("\n"));
    if (open.length > 1) effort.spend("component");
    [open, length] = [[], 0];
    await effort.giveWay();
  }
  if (line === "") throw notACalendar();
  if (line !== "END:VCALENDAR") throw new UnreadableCalendar("That calendar is cut short. Export it again.");
  if (depth !== 0) throw damaged();
  return { events, zones };
}

/** The text with one `\n` before each whole line. It is worked on in slices, none of which ends in a line break. */
async function unfold(text: string, effort: Effort): Promise<string> {
  const sliceEnd = /[^\r\n]/g;
  let unfolded = "\n";
  for (let from = text.search(/\S|$/); from < text.length;) {
    await effort.giveWay();
    sliceEnd.lastIndex = from + SLICE_LENGTH;
    const until = sliceEnd.test(text) ? sliceEnd.lastIndex : text.length;
    unfolded += text
      .slice(from, until)
      .split(/[\r\n]+/)
      .join("\n")
      .split(/\n[ \t]/)
      .join("");
    from = until;
  }
  return unfolded;
}

/** Editors leave spaces at the ends of lines, and so inside a folded value. Only names have spaces, or a letter case. */
function tidy(line: string): string {
  if (FREE_TEXT.test(line)) return line.trimEnd();
  const valueAt = line.lastIndexOf(":");
  if (!/[\sa-z]/.test(line.slice(valueAt))) return line;
  return line.slice(0, valueAt) + line.slice(valueAt).replace(/\s+/g, "").toUpperCase();
}

export function parseComponent(source: string): Component {
  try {
    return ICAL.parse(source) as Component;
  } catch (cause) {
    throw damaged(cause);
  }
}

/** Files may define hundreds of zones that they never use, so only the line with the name is parsed. */
export const zoneNameIn = (source: string): string =>
  textOf(parseComponent(`BEGIN:VTIMEZONE${/\nTZID[;:][^\n]*/i.exec(source)?.[0] ?? ""}\nEND:VTIMEZONE`), "tzid");

export const propertiesOf = ([, properties]: Component, name: string): Property[] =>
  properties.filter((property) => property[0] === name);

export const textOf = (component: Component, name: string): string =>
  String(propertiesOf(component, name)[0]?.[3] ?? "").trim();
