import type { Message } from '@receptionist/contract';
import { Tile } from '../UI';

/** Unread, waiting or done, by its shape as well as its colour. */
export function MessageTile({ message, size }: { message: Message; size?: number }) {
  if (!message.isRead) return <Tile icon="mail-unread" tone="accent" size={size} />;
  if (message.isDone) return <Tile icon="checkmark" tone="green" size={size} />;
  return <Tile icon="mail-open-outline" size={size} />;
}
