import type { FastifyInstance } from 'fastify';
import { DEV_INGEST_TOKEN } from '../../../dev/credentials';
import { formatReceiverLine } from '../../../dev/receiver/formatReceiverLine';
import type { Database } from '../../src/database/database';
import { listSourceStatuses } from '../../src/ingest/sourceStatus';
import { listAllIncidents } from '../incidentStore';

export const INGEST_HEADERS = {
  authorization: `Bearer ${DEV_INGEST_TOKEN}`,
  'content-type': 'text/plain',
};

/** Returns a Groningen message that differs for each `index`. */
export function buildAlarmText(index = 0): string {
  return `P 1 BNN-01 BR woning (melding ${index}) Tammingasingel Winsum Gr 011532`;
}

export function buildAlarmTexts(count: number): string[] {
  return Array.from({ length: count }, (_, index) => buildAlarmText(index));
}

export function formatAlarmLine(text: string, time = new Date()): string {
  return formatReceiverLine({ time, capcodes: ['0401531'], text });
}

export function postLines(server: FastifyInstance, lines: string[]) {
  return server.inject({
    method: 'POST',
    url: '/ingest',
    headers: INGEST_HEADERS,
    body: `${lines.join('\n')}\n`,
  });
}

/** In commit order. */
export async function listStoredIncidents(database: Database) {
  return (await listAllIncidents(database)).reverse();
}

export async function listStoredTexts(database: Database): Promise<string[]> {
  const incidents = await listStoredIncidents(database);
  return incidents.map(incident => incident.rawText);
}

export async function getLastMessageAt(database: Database) {
  const [newestStatus] = await listSourceStatuses(database);
  return newestStatus?.lastMessageAt ?? null;
}
