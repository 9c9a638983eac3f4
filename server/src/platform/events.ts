import type { BusinessEvent } from '@receptionist/contract';
import type { BroadcastListener } from './database/engine';

export interface AddressedEvent {
  businessId: string;
  /** Set when only one member may see it. */
  memberId?: string;
  event: BusinessEvent;
}

export interface Subscriber {
  receive(addressed: AddressedEvent): void;
  /** Events may have been missed. */
  interrupted(): void;
}

/** Hands the events that any server broadcasts to this server's subscribers, by business. */
export class EventHub implements BroadcastListener {
  private readonly byBusiness = new Map<string, Set<Subscriber>>();
  isClosed = false;

  subscribe(businessId: string, subscriber: Subscriber): () => void {
    const subscribers = this.byBusiness.get(businessId) ?? new Set();
    this.byBusiness.set(businessId, subscribers.add(subscriber));
    return () => {
      if (subscribers.delete(subscriber) && subscribers.size === 0)
        this.byBusiness.delete(businessId);
    };
  }

  receive(text: string): void {
    const addressed = JSON.parse(text) as AddressedEvent;
    this.byBusiness
      .get(addressed.businessId)
      ?.forEach((subscriber) => subscriber.receive(addressed));
  }

  interrupted(): void {
    this.byBusiness.forEach((subscribers) => subscribers.forEach((each) => each.interrupted()));
  }

  /** The server is shutting down, and would wait for ever for a stream that is left open. */
  close(): void {
    this.isClosed = true;
    this.interrupted();
  }
}
