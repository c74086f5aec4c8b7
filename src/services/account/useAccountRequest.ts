import {useState} from 'react';
import {classifyRequestFailure, type RequestFailure} from './requestFailure';

export interface AccountRequest {
  isPending: boolean;
  /** The failure of the latest request. */
  failure: RequestFailure | null;
  /** Never rejects. */
  run(request: () => Promise<void>): Promise<void>;
}

/** The progress and outcome of a request that the user started. */
export function useAccountRequest(): AccountRequest {
  const [isPending, setIsPending] = useState(false);
  const [failure, setFailure] = useState<RequestFailure | null>(null);

  async function run(request: () => Promise<void>): Promise<void> {
    setIsPending(true);
    setFailure(null);
    try {
      await request();
    } catch (error) {
      setFailure(classifyRequestFailure(error));
    }
    setIsPending(false);
  }

  return {isPending, failure, run};
}
