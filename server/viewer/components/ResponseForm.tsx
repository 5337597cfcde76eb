import { checkmark } from 'ionicons/icons';
import { useState } from 'preact/hooks';

import { MAX_COMMENT_LENGTH, type ResponseStatus } from '../../../core/share/types';
import { Icon } from './Icon';
import { Notice } from './Notice';

const COMMENT_LABEL = 'Add a comment (optional)';

interface ResponseFormProps {
  comment: string;
  hasDesignChanged: boolean;
  onChangeComment: (comment: string) => void;
  /** Rejects if the server cannot be reached. */
  onSend: (status: ResponseStatus) => Promise<void>;
}

export function ResponseForm(props: ResponseFormProps) {
  const { comment, hasDesignChanged, onChangeComment, onSend } = props;
  const [sendingStatus, setSendingStatus] = useState<ResponseStatus | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  // The maxlength attribute would cut pasted text off unnoticed.
  const isTooLong = comment.trim().length > MAX_COMMENT_LENGTH;
  const isDisabled = isTooLong || sendingStatus !== null;

  function sendResponse(status: ResponseStatus) {
    if (isDisabled) return;
    setSendingStatus(status);
    setHasFailed(false);
    onSend(status)
      .catch(() => setHasFailed(true))
      .finally(() => setSendingStatus(null));
  }

  return (
    <div class="response">
      {hasDesignChanged && !hasFailed && (
        <Notice tone="warning" title="The design has just changed">
          You're now seeing the new version. Have a look, then send your answer.
        </Notice>
      )}
      {hasFailed && (
        <Notice tone="danger" title="Your answer wasn't sent">
          Check your connection and try again.
        </Notice>
      )}
      <textarea
        class="comment"
        rows={1}
        aria-label={COMMENT_LABEL}
        aria-invalid={isTooLong}
        placeholder={COMMENT_LABEL}
        value={comment}
        onInput={(event) => onChangeComment(event.currentTarget.value)}
      />
      {isTooLong && (
        <p class="field-error" role="alert">
          Use {MAX_COMMENT_LENGTH} characters or fewer. This has {comment.trim().length}.
        </p>
      )}
      {/* With aria-disabled, unlike disabled, a button keeps the keyboard focus. */}
      <div class="actions">
        <button
          type="button"
          class="button secondary"
          aria-disabled={isDisabled}
          onClick={() => sendResponse('changes_requested')}
        >
          {sendingStatus === 'changes_requested' ? 'Sending…' : 'Request changes'}
        </button>
        <button
          type="button"
          class="button primary"
          aria-disabled={isDisabled}
          onClick={() => sendResponse('approved')}
        >
          <Icon icon={checkmark} />
          {sendingStatus === 'approved' ? 'Sending…' : 'Approve'}
        </button>
      </div>
    </div>
  );
}
