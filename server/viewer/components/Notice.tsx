import { alertCircle } from 'ionicons/icons';
import type { ComponentChildren } from 'preact';

import { Icon } from './Icon';

interface NoticeProps {
  tone: 'warning' | 'danger';
  title: string;
  children: ComponentChildren;
}

export function Notice({ tone, title, children }: NoticeProps) {
  return (
    <div class={`notice ${tone}`} role="alert">
      <Icon icon={alertCircle} />
      <div>
        <strong>{title}</strong>
        <p>{children}</p>
      </div>
    </div>
  );
}
