import {html, type Html} from './html.ts';

const UNITS = [
  ['day', 24 * 60],
  ['hour', 60],
  ['minute', 1],
] as const;

const relativeFormat = new Intl.RelativeTimeFormat('en-GB');
const absoluteFormat = new Intl.DateTimeFormat('en-GB', {
  dateStyle: 'medium',
  timeStyle: 'long',
  timeZone: 'UTC',
});

function formatAge(instant: Date): string {
  const ageMinutes = (Date.now() - instant.getTime()) / 60_000;
  const unit = UNITS.find(([, minuteCount]) => ageMinutes >= minuteCount);
  return unit ? relativeFormat.format(-Math.floor(ageMinutes / unit[1]), unit[0]) : 'just now';
}

/** Renders a relative time, because the server does not know the visitor's time zone. */
export function renderAge(instant: Date): Html {
  return html`<time datetime="${instant.toISOString()}" title="${absoluteFormat.format(instant)}"
    >${formatAge(instant)}</time
  >`;
}
