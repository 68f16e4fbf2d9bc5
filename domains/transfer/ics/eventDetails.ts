import type ICAL from 'ical.js';

import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '@/core/limits';
import { getPlace, type Place, placeFieldsSchema } from '@/domains/location/schema';

import { COURSE_PROPERTY, INSTRUCTOR_PROPERTY } from './properties';

/** What all instances of a VEVENT share. */
export interface EventDetails {
  uid: string | null;
  title: string;
  location: string | null;
  description: string | null;
  instructor: string | null;
  place: Place | null;
  /** Set only in a file that this app exported. */
  courseKey: string | null;
  isCancelled: boolean;
  isTextShortened: boolean;
}

const UNTITLED = 'Untitled event';

/** The values of a property in their jCal form, which ical.js has unescaped but not validated. */
export function listRawValues(property: ICAL.Property): unknown[] {
  return (property.toJSON() as unknown[]).slice(3);
}

function readRawValue(component: ICAL.Component, name: string): unknown {
  const property = component.getFirstProperty(name);
  return property ? listRawValues(property)[0] : undefined;
}

export function readText(component: ICAL.Component, name: string): string | null {
  const value = readRawValue(component, name);
  if (typeof value !== 'string') return null;
  // ical.js unescapes only the properties that it knows to be text, which X-WR-CALNAME is not.
  const isEscaped = component.getFirstProperty(name)?.type === 'unknown';
  return (isEscaped ? value.replace(/\\([\\;,])/g, '$1') : value).trim() || null;
}

export function shortenText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  // The cut may fall inside a surrogate pair.
  return `${text.slice(0, maxLength - 1).replace(/[\ud800-\udbff]$/, '')}…`;
}

function readPlace(event: ICAL.Component): Place | null {
  const coordinates = readRawValue(event, 'geo');
  if (!Array.isArray(coordinates)) return null;
  const [lat, lng] = coordinates as unknown[];
  const fields = placeFieldsSchema.safeParse({ lat, lng });
  // Exporters write 0;0 for a room that has no coordinates.
  return fields.success && (lat !== 0 || lng !== 0) ? getPlace(fields.data) : null;
}

/** An event that replaces one instance of `series` takes from it the text that it lacks. */
export function readEventDetails(event: ICAL.Component, series?: ICAL.Component): EventDetails {
  let isTextShortened = false;

  function readField(name: string, maxLength: number): string | null {
    const text = readText(series && !event.hasProperty(name) ? series : event, name);
    if (text === null) return null;
    isTextShortened ||= text.length > maxLength;
    return shortenText(text, maxLength);
  }

  function readLine(name: string): string | null {
    return readField(name, MAX_NAME_LENGTH)?.replace(/\s*\n\s*/g, ' ') ?? null;
  }

  return {
    uid: readText(event, 'uid'),
    title: readLine('summary') ?? UNTITLED,
    location: readLine('location'),
    description: readField('description', MAX_NOTE_LENGTH),
    instructor: readLine(INSTRUCTOR_PROPERTY),
    place: readPlace(event),
    courseKey: readLine(COURSE_PROPERTY),
    isCancelled: readText(event, 'status')?.toUpperCase() === 'CANCELLED',
    isTextShortened,
  };
}
