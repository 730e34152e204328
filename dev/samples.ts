import type { Coordinates } from '@/lib/coordinates';
import type { SosContact } from '@/lib/sos-contact';
import type { ContactPickResult } from '@/services/types';

export const SAMPLE_POSITIONS = {
  Milan: { lat: 45.4642, lon: 9.19 },
  Como: { lat: 45.8081, lon: 9.0852 },
  Rome: { lat: 41.895, lon: 12.466 },
  Ostia: { lat: 41.7326, lon: 12.2783 },
  Munich: { lat: 48.1372, lon: 11.5756 },
  'San Marino': { lat: 43.9356, lon: 12.4473 },
  Vatican: { lat: 41.9029, lon: 12.4534 },
  'Villa San Giovanni': { lat: 38.22, lon: 15.637 },
  Lampedusa: { lat: 35.503, lon: 12.606 },
  Giglio: { lat: 42.365, lon: 10.901 },
} satisfies Record<string, Coordinates>;

export const SAMPLE_CONTACTS: SosContact[] = [
  { name: 'Anna', phone: '+393331234567' },
  { name: 'Marco', phone: '+393477654321' },
  { name: 'Giulia', phone: '+393201234567' },
  { name: 'Jonas', phone: '+491712345678' },
  { name: 'Nonna', phone: '+390212345678' },
].map((details, index) => ({
  ...details,
  id: `sample-${index}`,
  createdAt: '2027-01-01T09:00:00.000Z',
  updatedAt: '2027-01-01T09:00:00.000Z',
}));

export const SAMPLE_PICK_RESULTS = {
  oneNumber: { status: 'picked', name: 'Sara', phoneNumbers: ['348 765 4321'] },
  severalNumbers: { status: 'picked', name: 'Luca', phoneNumbers: ['06 12345678', '339 123 4567'] },
  noNumber: { status: 'picked', name: 'Paolo', phoneNumbers: [] },
  cancelled: { status: 'cancelled' },
  denied: { status: 'denied' },
} satisfies Record<string, ContactPickResult>;

export const SAMPLE_ROUTE = { distanceM: 1400, durationS: 300 };
