export interface LinkMessage {
  url: string;
  subject: string;
  /** The text before the link. */
  introduction: string;
}

export interface LinkSharing {
  /** Opens the system's share sheet. Dismissing it is not an error. */
  sendLink(message: LinkMessage): Promise<void>;
  copyLink(url: string): Promise<void>;
}
