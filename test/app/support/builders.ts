import type { Photo, Spot, User } from '@gingham/contract';

let idCount = 0;

/** Sequential, so that every run sees the same ids. */
export function createId(): string {
  idCount += 1;
  return `10000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
}

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: createId(),
    displayName: 'Quiet Heron',
    role: 'user',
    email: 'heron@example.com',
    phone: null,
    hasPassword: false,
    isSuspended: false,
    createdAt: '2027-01-01T12:00:00.000Z',
    ...overrides,
  };
}

export function buildSpot(overrides: Partial<Spot> = {}): Spot {
  return {
    id: createId(),
    ownerId: createId(),
    authorName: 'Amber Fox',
    type: 'bench',
    lat: 48.137,
    lng: 11.575,
    name: null,
    description: null,
    sunExposure: 'unknown',
    wheelchairAccessible: false,
    parkingNearby: false,
    niceView: false,
    calm: false,
    covered: false,
    backrest: null,
    fee: null,
    changingTable: null,
    near: [],
    photos: [],
    status: 'active',
    hiddenReason: null,
    openReportCount: null,
    reportReasons: null,
    lastConfirmedOn: null,
    createdAt: '2027-01-01T12:00:00.000Z',
    updatedAt: '2027-01-01T12:00:00.000Z',
    ...overrides,
  };
}

export function buildSpots(count: number, overrides: Partial<Spot> = {}): Spot[] {
  return Array.from({ length: count }, () => buildSpot(overrides));
}

export function buildPhoto(id: string): Photo {
  return { id, storageKey: id, width: 1600, height: 1200, position: 0, uploadState: 'uploaded' };
}
