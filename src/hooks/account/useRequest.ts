import { useRef, useState } from 'react';

import { getRequestErrorMessage, type RequestSubject } from './requestErrorMessage';
import { useServices } from '../useServices';

interface RequestState {
  readonly isPending: boolean;
  readonly errorMessage: string | null;
  /** Never rejects: a failure becomes `errorMessage`. A call made while one is pending is ignored. */
  readonly runRequest: (request: () => Promise<void>) => Promise<void>;
}

/** The state of a screen's calls to the server. */
export function useRequest(subject: RequestSubject): RequestState {
  const { haptics } = useServices();
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const isPendingRef = useRef(false);

  async function runRequest(request: () => Promise<void>): Promise<void> {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setIsPending(true);
    setErrorMessage(null);
    try {
      await request();
    } catch (error) {
      haptics.playFeedback('error');
      setErrorMessage(getRequestErrorMessage(error, subject));
    }
    isPendingRef.current = false;
    setIsPending(false);
  }

  return { isPending, errorMessage, runRequest };
}
