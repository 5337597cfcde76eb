import { createContext, use, useCallback, useEffect, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

/** Commits one field's typed text. Returns false when the text is invalid. */
type CommitField = () => boolean;

const FieldScopeContext = createContext(new Set<CommitField>());

/** Groups the fields that `useCommitFields` reaches. The navigator gives each screen one. */
export function FieldScope({ children }: { children: ReactNode }) {
  const [fields] = useState(() => new Set<CommitField>());
  return <FieldScopeContext value={fields}>{children}</FieldScopeContext>;
}

export function useFieldRegistration(commitField: CommitField): void {
  const fields = use(FieldScopeContext);
  useEffect(() => {
    fields.add(commitField);
    return () => {
      fields.delete(commitField);
    };
  }, [fields, commitField]);
}

/**
 * On a phone, pressing a button does not blur the focused field. Call the returned function before
 * Save, Run or leaving: it commits all typed text, and returns false if any of it is invalid.
 */
export function useCommitFields(): () => boolean {
  const fields = use(FieldScopeContext);
  return useCallback(
    () => [...fields].map((commitField) => commitField()).every(Boolean),
    [fields],
  );
}

/** Returns a function that commits all typed text and hides the keyboard. */
export function useFinishTyping(): () => void {
  const commitFields = useCommitFields();
  return useCallback(() => {
    commitFields();
    Keyboard.dismiss();
  }, [commitFields]);
}
