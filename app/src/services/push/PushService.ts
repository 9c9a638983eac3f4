import type { PushPayload } from '@receptionist/contract';

type Listener = (payload: PushPayload) => void;

export interface PushService {
  /** Asks for permission if need be. Null when it is denied or the build has no push credentials. */
  register(): Promise<string | null>;
  onReceive(listener: Listener): () => void;
  /** A tap on a notification, also the one that started the app. Each is reported once. */
  onOpen(listener: Listener): () => void;
}

/** `inApp` is the web, where a toast needs no permission. */
export type PushPermission = 'granted' | 'unasked' | 'denied' | 'inApp';

export interface NotificationText {
  title: string;
  body: string;
}

interface LocalPushService extends PushService {
  fire(event: 'receive' | 'open', payload: PushPayload): void;
}

/** Needs no device: its events are whatever `fire` is given. */
export function createLocalPushService(token: string | null = null): LocalPushService {
  const listeners = { receive: new Set<Listener>(), open: new Set<Listener>() };
  const subscribeTo = (event: keyof typeof listeners) => (listener: Listener) => {
    listeners[event].add(listener);
    return () => void listeners[event].delete(listener);
  };
  return {
    register: async () => token,
    onReceive: subscribeTo('receive'),
    onOpen: subscribeTo('open'),
    fire: (event, payload) => listeners[event].forEach((listener) => listener(payload)),
  };
}
