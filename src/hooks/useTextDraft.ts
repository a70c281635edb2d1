import { useCallback } from 'react';
import { selectTextDraft, setTextDraft } from '../store/messagesSlice';
import { useAppDispatch, useAppSelector } from './useStore';

/** Typed text that outlives its screen and a restart. */
export function useTextDraft(key: string): [text: string, setText: (text: string) => void] {
  const dispatch = useAppDispatch();
  const draft = useAppSelector((state) => selectTextDraft(state, key));
  const setText = useCallback(
    (text: string) => void dispatch(setTextDraft({ key, text })),
    [dispatch, key],
  );
  return [draft, setText];
}
