import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { App } from 'antd';

/** A mutation outside a form. `run` resolves to the message that confirms it. */
export function useAction<Variables = void>(
  run: (variables: Variables) => Promise<string>,
): UseMutationResult<string, Error, Variables> {
  const { message } = App.useApp();
  return useMutation({
    mutationFn: run,
    onSuccess: (text) => void message.success(text),
    onError: (error) => void message.error(error.message, 6),
  });
}
