import { useState } from 'preact/hooks';

import type { ResponseRequest } from '../../../core/share';
import type { LoadedDesign } from '../useSharedDesign';
import { Notice } from './Notice';
import { ResponseForm } from './ResponseForm';
import { ResponseReceipt } from './ResponseReceipt';

interface ResponseSectionProps extends LoadedDesign {
  onSend: (answer: Omit<ResponseRequest, 'designHash'>) => Promise<void>;
}

/** The form, or the response once there is one. The typed comment outlasts every refusal. */
export function ResponseSection({ shared, lastEvent, onSend }: ResponseSectionProps) {
  const [comment, setComment] = useState('');

  if (shared.status === 'pending') {
    return (
      <ResponseForm
        comment={comment}
        hasDesignChanged={lastEvent === 'changed'}
        onChangeComment={setComment}
        onSend={(status) => onSend({ status, clientComment: comment })}
      />
    );
  }

  const isCommentUnsent = comment.trim() !== '' && comment.trim() !== shared.clientComment;
  return (
    <div class="response">
      <ResponseReceipt response={shared} isJustSent={lastEvent === 'sent'} />
      {isCommentUnsent && (
        <Notice tone="warning" title="Your comment wasn't sent">
          This design already had an answer. Copy your comment to send it another way: “{comment}”
        </Notice>
      )}
    </div>
  );
}
