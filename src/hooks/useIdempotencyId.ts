import { useRef } from 'react';
import { v7 as createId } from 'uuid';

/** Gives a retry of the same content the same id, so that the server stores it once. */
export function useIdempotencyId() {
  const attemptRef = useRef<{ content: string; id: string } | null>(null);
  return {
    getId(content: string): string {
      if (attemptRef.current?.content !== content) attemptRef.current = { content, id: createId() };
      return attemptRef.current.id;
    },
    resetId(): void {
      attemptRef.current = null;
    },
  };
}
