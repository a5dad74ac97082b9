import { useRef, useState } from 'react';

type Request = {
  isPending: boolean;
  /** Ignores calls while an earlier request is pending. */
  runRequest: (request: () => Promise<void>) => void;
};

/** Tracks a request that the user started, such as submitting a form. */
export function useRequest(onError: (error: unknown) => void): Request {
  const [isPending, setIsPending] = useState(false);
  // Two events can arrive before the render that disables their control.
  const isPendingRef = useRef(false);

  function updateIsPending(nextIsPending: boolean): void {
    isPendingRef.current = nextIsPending;
    setIsPending(nextIsPending);
  }

  function runRequest(request: () => Promise<void>): void {
    if (isPendingRef.current) return;
    updateIsPending(true);
    void request()
      .catch(onError)
      .finally(() => updateIsPending(false));
  }

  return { isPending, runRequest };
}
