// The words that a contact reads to the emergency operator, in the e-mail, the page and the app.
import type { LocationFix } from '../schemas/location';
import type { SosTrigger } from '../schemas/sos';
import type { SosDetails } from '../schemas/watch';
import type { Town } from '../town/town';
import { formatTimeWithDate } from '../town/town-time';

export interface PoliceCardInput {
  walkerName: string;
  walkerPhone: string | null;
  trigger: SosTrigger;
  triggeredAt: number;
  isDuress?: boolean;
  fix: LocationFix | null;
  /** Whether `fix` is current when the card is read. Otherwise the card gives its time. */
  isLive: boolean;
  details: SosDetails | null;
}

interface CardSegment {
  text: string;
  isEmphasised: boolean;
}

export interface PoliceCard {
  title: string;
  segments: CardSegment[];
}

type CardTown = Pick<Town, 'config' | 'describePosition'>;
type CardPart = string | CardSegment;

const COMPASS_POINTS = [
  'north',
  'north-east',
  'east',
  'south-east',
  'south',
  'south-west',
  'west',
  'north-west',
];

function emphasiseText(text: string): CardSegment {
  return { text, isEmphasised: true };
}

function formatSentence(text: string): string {
  const sentence = text.charAt(0).toUpperCase() + text.slice(1);
  return /[.!?]$/.test(sentence) ? sentence : `${sentence}.`;
}

function describeLocation(town: CardTown, fix: LocationFix): CardPart[] {
  const accuracy = `, to within ${Math.max(1, Math.ceil(fix.accuracyM))} metres`;
  const description = town.describePosition(fix);
  if (!description) {
    // The third decimal place is about 100 m, and the fourth about 10 m.
    const digitCount = fix.accuracyM > 100 ? 3 : 4;
    const coordinates = `latitude ${fix.lat.toFixed(digitCount)}, longitude ${fix.lon.toFixed(digitCount)}`;
    return ['at ', emphasiseText(coordinates), accuracy];
  }
  const { preposition, name, townName, precision } = description;
  const place = [`${preposition} `, emphasiseText(`${name}, ${townName}`)];
  return precision === 'place' ? place : [...place, accuracy];
}

function describeDirection(bearingDeg: number): string {
  const index = Math.round((bearingDeg / 360) * COMPASS_POINTS.length) % COMPASS_POINTS.length;
  return `, moving ${COMPASS_POINTS[index]}`;
}

export function buildPoliceCard(town: CardTown, input: PoliceCardInput, now: number): PoliceCard {
  const { walkerName, walkerPhone, trigger, triggeredAt, fix, isLive, details } = input;
  const { profile, bearingDeg = null, destinationLabel } = details ?? {};
  const formatTime = (time: number) =>
    formatTimeWithDate(Math.min(time, now), now, town.config.timeZone);

  const parts: CardPart[] = [emphasiseText(profile?.fullName ?? walkerName)];
  if (profile?.birthYear)
    parts.push(`, aged about ${new Date(now).getUTCFullYear() - profile.birthYear},`);
  const cause = trigger === 'check' ? 'missed a safety check-in' : 'raised an alarm';
  const triggerTime = formatTime(triggeredAt);
  parts.push(` ${cause} at ${triggerTime}`);

  if (fix) {
    const fixTime = formatTime(fix.recordedAt);
    if (isLive) parts.push(' and is now ');
    else parts.push(fixTime === triggerTime ? ' and was then ' : `. At ${fixTime} they were `);
    parts.push(...describeLocation(town, fix));
    parts.push(bearingDeg === null ? '.' : `${describeDirection(bearingDeg)}.`);
  } else {
    parts.push('. Their phone has not sent a position.');
  }

  if (input.isDuress)
    parts.push(
      ' They used a secret duress code, so someone may be forcing them. ',
      emphasiseText('Do not ring their phone.'),
    );

  const destination = destinationLabel && `They were walking to ${destinationLabel}`;
  for (const text of [destination, profile?.description, profile?.medicalNote])
    if (text) parts.push(` ${formatSentence(text)}`);
  // No-break spaces keep the number on one line.
  if (walkerPhone)
    parts.push(' Their number is ', emphasiseText(walkerPhone.replaceAll(' ', '\u00A0')), '.');

  return {
    title: `Read this to ${town.config.emergencyNumber}`,
    segments: parts.map((part) =>
      typeof part === 'string' ? { text: part, isEmphasised: false } : part,
    ),
  };
}

export function formatCardText({ segments }: PoliceCard): string {
  return segments.map(({ text }) => text).join('');
}
