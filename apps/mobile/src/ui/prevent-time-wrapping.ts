const TIME_PATTERN = /\d[:.]\d\d(?: [^\s–·]+)+/g;

/** Joins each time in a formatted date to its day period and zone with non-breaking spaces. */
export function preventTimeWrapping(dateText: string): string {
  return dateText.replace(TIME_PATTERN, (timeText) => timeText.replace(/ /g, '\u00A0'));
}
