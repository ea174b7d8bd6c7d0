import {
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useRef } from 'react';

export type Action<Reply, Input> = Omit<UseMutationResult<Reply, Error, Input>, 'mutateAsync'>;

/** A mutation that ignores a second Enter or tap while the first is on its way. */
export function useAction<Reply, Input = void>(
  options: UseMutationOptions<Reply, Error, Input>,
): Action<Reply, Input> {
  // Its input may hold a password, so it is not kept.
  const { mutateAsync, ...mutation } = useMutation({ gcTime: 0, ...options });
  const running = useRef(false);
  return {
    ...mutation,
    mutate(...call: Parameters<typeof mutateAsync>) {
      if (running.current) return;
      running.current = true;
      const done = (): void => void (running.current = false);
      mutateAsync(...call).then(done, done);
    },
  };
}
