import { chatbubbleEllipses, checkmarkCircle } from 'ionicons/icons';
import { useEffect, useRef } from 'preact/hooks';

import type { ClientResponse } from '../../../core/share';
import { Icon } from './Icon';

const RECEIPTS = {
  approved: {
    icon: checkmarkCircle,
    tone: 'success',
    sentTitle: 'Approved. Thank you!',
    earlierTitle: 'Already approved',
    nextStep: 'Your maker has your approval. If the design changes, this link will ask you again.',
  },
  changes_requested: {
    icon: chatbubbleEllipses,
    tone: 'violet',
    sentTitle: 'Your request is sent',
    earlierTitle: 'Changes already requested',
    nextStep: "When your maker updates the design, you'll see the new version at this link.",
  },
};

interface ResponseReceiptProps {
  response: ClientResponse;
  isJustSent: boolean;
}

export function ResponseReceipt({ response, isJustSent }: ResponseReceiptProps) {
  const { status, clientComment, respondedAt } = response;
  const { icon, tone, sentTitle, earlierTitle, nextStep } = RECEIPTS[status];
  const titleRef = useRef<HTMLHeadingElement>(null);

  // The pressed button is gone, so the focus moves here, and a screen reader reads the outcome.
  useEffect(() => titleRef.current?.focus({ preventScroll: !isJustSent }), [isJustSent]);

  return (
    <section class="receipt">
      <div class="receipt-header">
        <span class={`tile ${tone}`}>
          <Icon icon={icon} />
        </span>
        <div>
          <h2 ref={titleRef} tabIndex={-1}>
            {isJustSent ? sentTitle : earlierTitle}
          </h2>
          <time class="caption" dateTime={respondedAt}>
            {new Date(respondedAt).toLocaleString([], { dateStyle: 'long', timeStyle: 'short' })}
          </time>
        </div>
      </div>
      {clientComment && <blockquote>{clientComment}</blockquote>}
      <p>{nextStep}</p>
    </section>
  );
}
