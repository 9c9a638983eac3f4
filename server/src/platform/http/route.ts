import type { Endpoint, ParsedInputOf, ReplyOf } from '@receptionist/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Scope } from '../scope';
import type { Platform } from '../services';
import type { ActingMember, Identity, SignedInUser } from './identity';

/** A member's handler gets a scope and never the platform, so it cannot reach another business. */
interface MemberGrant {
  scope: Scope;
  member: ActingMember;
  user: SignedInUser;
}

type KeyGrant<Path> = { platform: Platform } & (Path extends `${string}:businessId${string}`
  ? { scope: Scope }
  : unknown);

interface Grants<Path> {
  public: { platform: Platform };
  user: { platform: Platform } & Identity;
  member: MemberGrant;
  admin: MemberGrant;
  agent: KeyGrant<Path>;
  operator: KeyGrant<Path>;
}

export type RouteContext<E extends Endpoint> = Grants<E['path']>[E['access']] &
  ParsedInputOf<E> & { request: FastifyRequest; reply: FastifyReply } & (E extends { creates: true }
    ? {
        /** The id for the new record. A repeat with the same `Idempotency-Key` and body gets the same one. */
        newId: string;
      }
    : unknown);

export interface RouteOptions {
  /** Outside the rate limit. */
  unlimited?: boolean;
  /** `stream` leaves the body unread in `request.raw`, whatever its type; `form` takes an HTML form. */
  takes?: 'stream' | 'form';
}

export interface Route extends RouteOptions {
  endpoint: Endpoint;
  handle(context: object): Promise<unknown>;
}

/** A handler for an endpoint with no `reply` returns nothing (204), or the `reply` that it has sent. */
export function route<E extends Endpoint>(
  endpoint: E,
  handle: (
    context: RouteContext<E>,
  ) => Promise<ReplyOf<E> extends undefined ? unknown : ReplyOf<E>>,
  options?: RouteOptions,
): Route {
  return { endpoint, handle, ...options };
}
