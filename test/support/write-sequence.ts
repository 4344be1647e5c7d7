import { randomUUID } from 'node:crypto';

import { type Backend, createApiClient } from './backend.ts';
import { createUser, type TestUser } from './factories.ts';
import { listMediaFiles, listReferencedFiles } from './media-files.ts';
import { SMALL_JPEG, uploadPhoto } from './uploads.ts';

export interface WriteSequence {
  owner: TestUser;
  spotId: string;
  keptPhotoId: string;
  deletedPhotoId: string;
  /** The number of leading entries of WRITES that the server acknowledged. */
  acknowledgedCount: number;
  wasInterrupted: boolean;
}

async function getStatus(client, url: string) {
  return (await client.head(url)).status;
}

/** No write undoes what `isStored` checks for an earlier one. */
const WRITES = [
  {
    name: 'create the spot',
    send: (client, { spotId }, { position }) =>
      client
        .post('/spots')
        .send({ id: spotId, type: 'bench', ...position })
        .expect(201),
    isStored: async (client, { spotId }) => (await getStatus(client, `/spots/${spotId}`)) === 200,
  },
  {
    name: 'upload a photo',
    send: (client, { spotId, keptPhotoId }, { jpeg }) =>
      uploadPhoto(client, spotId, jpeg).field({ id: keptPhotoId }).expect(201),
    isStored: async (client, { keptPhotoId }) =>
      (await getStatus(client, `/photos/${keptPhotoId}`)) === 200,
  },
  {
    name: 'rename the spot',
    send: (client, { spotId }) =>
      client.patch(`/spots/${spotId}`).send({ name: 'Renamed' }).expect(200),
    isStored: async (client, { spotId }) =>
      (await client.get(`/spots/${spotId}`)).body.name === 'Renamed',
  },
  {
    name: 'add a favourite',
    send: (client, { spotId }) => client.put(`/favourites/${spotId}`).expect(204),
    isStored: async (client) => (await client.get('/favourites')).body.items.length === 1,
  },
  {
    name: 'upload and delete a photo',
    async send(client, { spotId, deletedPhotoId }) {
      await uploadPhoto(client, spotId).field({ id: deletedPhotoId }).expect(201);
      await client.delete(`/photos/${deletedPhotoId}`).expect(204);
    },
    isStored: async (client, { deletedPhotoId }) =>
      (await getStatus(client, `/photos/${deletedPhotoId}`)) === 404,
  },
];

/** supertest reports a failure to connect with the code in the message only. */
export function isConnectionError(error) {
  return /^E(CONNREFUSED|CONNRESET|PIPE)/.test(error.code ?? error.message);
}

/** Sends WRITES as a new user. Stops at a lost connection, and throws at an unexpected status. */
export async function runWriteSequence(
  backend: Backend,
  serverUrl: string,
  { position = { lat: 1, lng: 1 }, jpeg = SMALL_JPEG } = {},
) {
  const sequence: WriteSequence = {
    owner: await createUser(backend),
    spotId: randomUUID(),
    keptPhotoId: randomUUID(),
    deletedPhotoId: randomUUID(),
    acknowledgedCount: 0,
    wasInterrupted: false,
  };
  try {
    for (const { send } of WRITES) {
      await send(createApiClient(serverUrl, sequence.owner), sequence, { position, jpeg });
      sequence.acknowledgedCount += 1;
    }
  } catch (error) {
    if (!isConnectionError(error)) throw error;
    sequence.wasInterrupted = true;
  }
  return sequence;
}

/** Describes each acknowledged write that the server at `serverUrl` does not have. */
export async function listLostWrites(serverUrl: string, sequences: WriteSequence[]) {
  const lostWrites = [];
  for (const sequence of sequences) {
    const client = createApiClient(serverUrl, sequence.owner);
    for (const { name, isStored } of WRITES.slice(0, sequence.acknowledgedCount)) {
      if (!(await isStored(client, sequence))) lostWrites.push(`${sequence.spotId}: ${name}`);
    }
  }
  return lostWrites;
}

export async function listMissingPhotoFiles(backend: Backend) {
  const storedFiles = new Set(await listMediaFiles(backend, 'photos'));
  return (await listReferencedFiles(backend)).filter((filePath) => !storedFiles.has(filePath));
}
