import type { FastifyInstance } from 'fastify';
import { getErrorMessage } from '../errorMessage';

interface ListenOptions {
  /** Names the listener in the log. */
  name: string;
  host: string;
  port: number;
  /** The variables that an error tells the operator to change. */
  variableNames: string;
}

/** Resolves with the URL on which `server` listens. */
export async function startListening(
  server: FastifyInstance,
  { name, host, port, variableNames }: ListenOptions,
): Promise<string> {
  await server.ready();
  try {
    return await server.listen({
      host,
      port,
      listenTextResolver: url => `${name} listening at ${url}`,
    });
  } catch (error) {
    throw new Error(
      `Cannot listen on port ${port}: ${getErrorMessage(error)}. Stop the process that uses it, or change ${variableNames}.`,
      { cause: error },
    );
  }
}
