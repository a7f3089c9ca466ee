import { useEffect, useState } from 'react';
import { observePollSuccess } from '../stores/connectionStore';

type Request<Data> = () => Promise<Data>;

export type RequestResult<Data> =
  | { status: 'idle' | 'loading' | 'failed'; data?: undefined }
  | { status: 'succeeded'; data: Data };

/**
 * Runs `request` whenever its identity changes, and drops the reply of an
 * earlier one. A failed request runs again after each successful poll.
 */
export function useRequest<Data>(
  request: Request<Data> | null,
): RequestResult<Data> {
  const [outcome, setOutcome] = useState<{
    request: Request<Data>;
    result: RequestResult<Data>;
  }>();

  useEffect(() => {
    if (!request) {
      return;
    }
    let isCurrent = true;
    let hasFailed = false;

    const runRequest = async (): Promise<void> => {
      hasFailed = false;
      const result = await request().then(
        data => ({ status: 'succeeded', data }) as const,
        () => ({ status: 'failed' }) as const,
      );
      hasFailed = result.status === 'failed';
      if (isCurrent) {
        setOutcome({ request, result });
      }
    };

    runRequest();
    const unsubscribe = observePollSuccess(() => hasFailed && runRequest());
    return () => {
      isCurrent = false;
      unsubscribe();
    };
  }, [request]);

  if (!request) {
    return { status: 'idle' };
  }
  return outcome?.request === request ? outcome.result : { status: 'loading' };
}
