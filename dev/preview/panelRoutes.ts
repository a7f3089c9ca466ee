import { setTimeout } from 'node:timers/promises';
import type { FastifyInstance } from 'fastify';
import * as v from 'valibot';
import { API_MODES, type Dataset, type PanelState } from './protocol';

const API_DELAY_MS = 4000;

interface PanelOptions {
  dataset: Dataset;
  sendSample(): Promise<void>;
}

/** Adds the routes behind the control panel beside the phone frame. */
export function addPanelRoutes(
  previewServer: FastifyInstance,
  { dataset, sendSample }: PanelOptions,
): void {
  const state: PanelState = { dataset, apiMode: 'normal' };

  previewServer.get('/panel/state', async () => state);

  previewServer.post('/panel/samples', async (_request, reply) => {
    await sendSample();
    return reply.code(204).send();
  });

  previewServer.put('/panel/api-mode', async (request, reply) => {
    if (!v.is(v.picklist(API_MODES), request.body)) {
      return reply
        .code(400)
        .send(`body must be one of ${API_MODES.join(', ')}`);
    }
    state.apiMode = request.body;
    return reply.code(204).send();
  });

  previewServer.addHook('onRequest', async (request, reply) => {
    const apiMode = request.url.startsWith('/api/') ? state.apiMode : 'normal';
    if (apiMode === 'failing') {
      return reply.code(503).send();
    }
    if (apiMode === 'delayed') {
      await setTimeout(API_DELAY_MS);
    }
  });
}
