import { useMutation } from '@tanstack/react-query';
import { sendWaitingEdits } from './edits/sender';
import { messageOf } from './errors';
import { refreshAreas, type Area } from './query-client';
import { useIsOnline } from './reachability';
import { showFailure } from './use-submit';

/**
 * A call that is never queued: an import, a deletion, a code, a password, an export. Without a
 * connection it fails with "Connection needed". Waiting edits are sent first, since it may rely on them.
 */
export function useOnlineAction<Result, Input = void>(
  call: (input: Input) => Promise<Result>,
  { refreshes = [] }: { refreshes?: Area[] } = {},
) {
  const mutation = useMutation({
    networkMode: 'always',
    // The input may hold a password or a whole file.
    gcTime: 0,
    mutationFn: async (input: Input) => {
      await sendWaitingEdits();
      return call(input);
    },
    onSuccess: () => void refreshAreas(...refreshes),
  });
  return {
    /** Throws, for `useSubmit` or a dialog to show. */
    run: mutation.mutateAsync,
    /** For a plain button: shows a failure as a toast. */
    start: (input: Input, onDone?: (result: Result) => void) =>
      void mutation.mutateAsync(input).then(onDone, showFailure),
    running: mutation.isPending,
    result: mutation.data,
    error: mutation.error ? messageOf(mutation.error) : undefined,
    reset: mutation.reset,
    online: useIsOnline(),
  };
}
