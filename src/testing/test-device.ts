import { STARTER_ARCHETYPES } from '@tonelle/content/archetypes/index';
import { toLocalDate } from '@tonelle/engine/dates/local-date';
import { REFERENCE_FACES } from '@tonelle/engine/face-chart/reference-faces';
import { SINGLETON_ID } from '@tonelle/engine/schemas/collections';
import type { ContentBundle } from '@tonelle/engine/schemas/content';
import { createDatedId } from '@tonelle/engine/schemas/primitives';
import type { Profile } from '@tonelle/engine/schemas/profile';
import type { DoneScan } from '@tonelle/engine/schemas/scan';
import { createMemoryAdapters, type MemoryAdapters } from '../../dev/memory/memory-adapters';
import { MemoryApi } from '../../dev/memory/memory-api';
import type { MemberServices } from '../services/member-services';
import { SessionManager } from '../services/session-manager';

export const TEST_SESSION = {
  token: 'test-token',
  userId: '00000000-0000-4000-8000-000000000001',
  email: 'member@example.com',
};

export const TEST_PROFILE: Profile = {
  firstName: 'Zoë',
  ageBand: '30-44',
  skillLevel: 'beginner',
  goals: ['hydration'],
  rescanWeeks: 6,
  reminderTime: '08:00',
  photoConsentAt: '2020-01-01T12:00:00.000Z',
  createdAt: '2020-01-01T12:00:00.000Z',
};

const STORAGE_LATENCY_MS = 5;
const PHOTO_KEY = 'photos/scan.jpg';

export const TEST_SCAN: DoneScan = {
  status: 'done',
  createdAt: '2020-01-01T12:00:00.000Z',
  confidence: 0.9,
  photoKeys: {
    face_shape: PHOTO_KEY,
    white_balance: PHOTO_KEY,
    cheek: PHOTO_KEY,
    jaw: PHOTO_KEY,
    wrist: PHOTO_KEY,
    skin: PHOTO_KEY,
  },
  answers: {
    hair: 'natural',
    feelAfterCleansing: 'comfortable',
    middayShine: 't_zone',
    productReactions: 'rarely',
  },
  faceShape: 'oval',
  secondaryFaceShape: 'heart',
  faceRatios: { length: 1.19, forehead: 0.88, jaw: 0.78 },
  eyeShape: 'almond',
  undertone: 'warm',
  skinDepth: 'medium',
  contrast: 'medium',
  archetypeId: 'soft-autumn',
  secondaryArchetypeId: 'warm-autumn',
  coloring: REFERENCE_FACES.medium.coloring,
  skinType: 'combination',
  concerns: [],
  landmarks: [...REFERENCE_FACES.medium.landmarks],
  photoSize: { width: 720, height: 960 },
};

export interface TestDeviceOptions {
  /** Null is a member who has not onboarded. */
  profile?: Partial<Profile> | null;
  /** A scan dated today. The default is a member without one. */
  scan?: Partial<DoneScan>;
  /** The default has the starter archetypes and nothing else. */
  content?: Partial<ContentBundle>;
}

export interface TestDevice {
  api: MemoryApi;
  adapters: MemoryAdapters;
}

/** Returns an empty phone, and an API that holds the member's records. */
export function createTestDevice({ profile = {}, scan, content }: TestDeviceOptions = {}): TestDevice {
  const api = new MemoryApi();
  const adapters = createMemoryAdapters(api);
  api.content = { ...api.content, archetypes: STARTER_ARCHETYPES, ...content };
  if (profile) api.putRecord('profile', SINGLETON_ID, { ...TEST_PROFILE, ...profile });
  if (scan)
    api.putRecord('scans', createDatedId(toLocalDate(new Date()), adapters.createUuid()), {
      ...TEST_SCAN,
      ...scan,
    });
  return { api, adapters };
}

/** Delays each storage read, so that the router mounts before the app's navigator does, as on a phone. */
export function addStorageLatency({ adapters: { keyValueStore } }: TestDevice): void {
  const getValue = keyValueStore.get.bind(keyValueStore);
  keyValueStore.get = async (key) => {
    await new Promise((resolve) => setTimeout(resolve, STORAGE_LATENCY_MS));
    return getValue(key);
  };
}

interface TestMember {
  member: MemberServices;
  session: SessionManager;
  /** The error toasts so far. */
  problems: string[];
}

/** Starts the services on `device` without screens, signs in and synchronizes once. Use it with fake timers. */
export async function startTestMember({ adapters }: TestDevice): Promise<TestMember> {
  const problems: string[] = [];
  const session = await SessionManager.load(adapters, (message) => problems.push(message));
  await session.signIn(TEST_SESSION);
  const { member } = session.store.getState();
  if (member === null) throw new Error('signIn did not start the member services');
  await member.sync.run();
  await member.content.refresh();
  return { member, session, problems };
}
