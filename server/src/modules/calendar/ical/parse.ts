import ICAL from "ical.js";

import { UnreadableCalendar } from "./unreadable.ts";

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

const FOLD = /\n[ \t]/g;
const NEEDED_LINE =
  /^(BEGIN|END|UID|SEQUENCE|STATUS|TRANSP|DTSTART|DTEND|DURATION|RRULE|RDATE|EXDATE|RECURRENCE-ID|TZID|TZOFFSETFROM|TZOFFSETTO|X-MICROSOFT-CDO-ALLDAYEVENT)[;:].*/gim;
const FREE_TEXT = /^(UID|TZID)/i;
const COMPONENT_EDGE = /^(BEGIN|END):/i;
const REAL_COMPONENT = /:(V[A-Z]+|STANDARD|DAYLIGHT)$/i;
const MAX_LINE_PARAMETERS_LENGTH = 500;

/**
 * The events and zone definitions of a file. Only lines about time are parsed, so guests' names go no further than
 * here, and a description that was badly escaped spoils nothing.
 */
export function parseCalendar(text: string): { events: Component[]; zones: Component[] } {
  const unfolded = text.replace(/[\r\n]+/g, "\n").replace(FOLD, "");
  const lines = (unfolded.match(NEEDED_LINE) ?? [])
    .map(withoutStraySpaces)
    .filter((line) => !COMPONENT_EDGE.test(line) || REAL_COMPONENT.test(line));
  if (lines[0]?.toUpperCase() !== "BEGIN:VCALENDAR") {
    throw new UnreadableCalendar("That isn't a calendar. Use the iCalendar (.ics) file or address that it offers.");
  }
  if (lines.at(-1)?.toUpperCase() !== "END:VCALENDAR") {
    throw new UnreadableCalendar("That calendar is cut short. Export it again.");
  }
  if (lines.some((line) => line.lastIndexOf(";") > MAX_LINE_PARAMETERS_LENGTH)) throw damaged();

  const components = calendarsIn(lines).flatMap(([, , children]) => children);
  return {
    events: components.filter(([name]) => name === "vevent"),
    zones: components.filter(([name]) => name === "vtimezone"),
  };
}

/** Editors leave spaces at the ends of lines, and so inside a folded value. Only names may really have them. */
function withoutStraySpaces(line: string): string {
  if (FREE_TEXT.test(line)) return line.trimEnd();
  const valueAt = line.lastIndexOf(":");
  return line.slice(0, valueAt) + line.slice(valueAt).replace(/\s/g, "");
}

const damaged = () => new UnreadableCalendar("That calendar is damaged. Export it again.");

function calendarsIn(lines: string[]): Component[] {
  try {
    const parsed = ICAL.parse(lines.join("\n")) as Component | Component[];
    return typeof parsed[0] === "string" ? [parsed as Component] : (parsed as Component[]);
  } catch {
    throw damaged();
  }
}

export const propertiesOf = ([, properties]: Component, name: string): Property[] =>
  properties.filter((property) => property[0] === name);

export const textOf = (component: Component, name: string): string =>
  String(propertiesOf(component, name)[0]?.[3] ?? "").trim();
