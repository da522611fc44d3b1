/** Why a calendar can't be imported, in words for its owner. */
export class UnreadableCalendar extends Error {}
