import { ListGroup, ListRow } from '@/components/ui';

/** Explains a client link before the first one is created. */
export function ShareSteps() {
  return (
    <ListGroup>
      <ListRow icon="link" title="Send a private link" subtitle="It needs no app and no account." />
      <ListRow
        icon="cube"
        tone="violet"
        title="Your client looks it over"
        subtitle="They turn the model and open its doors."
      />
      <ListRow
        icon="checkmark-circle"
        tone="success"
        title="Get the answer before you cut"
        subtitle="It shows here, and we e-mail it to you."
      />
    </ListGroup>
  );
}
