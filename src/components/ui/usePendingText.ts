import { useRef, useState } from 'react';

import { useFieldRegistration } from './FieldScope';

/** A message for the user when a value is refused; nothing when it is accepted. */
export type CommitResult = string | null | void;

interface PendingTextOptions {
  /** The stored value as text. It may be rounded, so it is never committed. */
  displayText: string;
  commitText: (text: string) => CommitResult;
  /** Also tries `commitText` on each keystroke. Its errors still wait for the end of typing. */
  live: boolean;
}

/** Holds what the user typed into a field until it is committed, and keeps it when it is refused. */
export function usePendingText({ displayText, commitText, live }: PendingTextOptions) {
  const [pendingText, setPendingText] = useState<string | null>(null);
  const [error, setError] = useState<string | null>(null);
  const [isFocused, setIsFocused] = useState(false);
  // Submit and blur can arrive before the next render, and must commit once between them.
  const isCommitted = useRef(true);

  // A change from elsewhere (a slider, undo, another unit) replaces the typed text.
  const [previousDisplayText, setPreviousDisplayText] = useState(displayText);
  if (displayText !== previousDisplayText) {
    setPreviousDisplayText(displayText);
    if (!(live && isFocused)) {
      setPendingText(null);
      setError(null);
    }
  }

  function changeText(text: string) {
    isCommitted.current = false;
    setPendingText(text);
    setError(null);
    if (live) commitText(text);
  }

  function commit(): boolean {
    if (pendingText === null || isCommitted.current) return true;
    const message = commitText(pendingText) || null;
    isCommitted.current = message === null;
    setError(message);
    if (message === null) setPendingText(null);
    return message === null;
  }

  useFieldRegistration(commit);

  return {
    text: pendingText ?? displayText,
    error,
    isFocused,
    changeText,
    commit,
    handleFocus: () => setIsFocused(true),
    handleBlur: () => {
      setIsFocused(false);
      commit();
    },
  };
}

export type PendingText = ReturnType<typeof usePendingText>;
