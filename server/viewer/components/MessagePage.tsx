import type { ComponentChildren } from 'preact';

import { Icon } from './Icon';

interface MessagePageProps {
  icon: string;
  title: string;
  message: string;
  children?: ComponentChildren;
}

export function MessagePage({ icon, title, message, children }: MessagePageProps) {
  return (
    <main class="message-page">
      <div class="message-card">
        <span class="tile">
          <Icon icon={icon} />
        </span>
        <div role="alert">
          <h1>{title}</h1>
          <p>{message}</p>
        </div>
        {children}
      </div>
      <p class="wordmark">
        <img src="view/logo.svg" alt="" /> Kerfbench
      </p>
    </main>
  );
}
