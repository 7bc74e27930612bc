import type { UseMutationResult } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import type { TextTone } from '@/components/AppText';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { ListRow } from '@/components/ListGroup';

interface ConfirmedRowProps {
  emoji: string;
  label: string;
  tone?: TextTone;
  question: string;
  message: string;
  mutation: UseMutationResult<void, Error, void>;
}

/** A row that runs `mutation` after a confirmation. */
export function ConfirmedRow({
  question,
  message,
  mutation,
  ...rowProps
}: ConfirmedRowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  return (
    <>
      <ListRow {...rowProps} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ConfirmSheet
          title={question}
          message={message}
          confirmLabel={rowProps.label}
          isBusy={mutation.isPending}
          onConfirm={() => mutation.mutate(undefined, { onSuccess: closeSheet })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
