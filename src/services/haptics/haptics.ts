export type HapticEvent = 'hold' | 'snap' | 'success' | 'error';

export interface Haptics {
  playFeedback(event: HapticEvent): void;
}
