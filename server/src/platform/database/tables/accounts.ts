import type {
  Business,
  Language,
  Member,
  PushPlatform,
  SignInProvider,
} from '@receptionist/contract';
import type { Generated, Selectable } from 'kysely';
import type { Owned } from './columns';

export interface AccountTables {
  users: {
    id: string;
    /** Null for someone whose provider vouches for no address. */
    email: string | null;
    passwordHash: string | null;
    name: string;
    createdAt: number;
  };
  /** One sign-in on one device. */
  sessions: {
    id: string;
    userId: string;
    /** The number of the newest refresh token that has been used. */
    generation: number;
    refreshedAt: number;
    pushToken: string | null;
    pushPlatform: PushPlatform | null;
  };
  /** A Google or Apple account that signs a user in. */
  identities: {
    provider: SignInProvider;
    subject: string;
    userId: string;
    email: string | null;
    /** The provider's refresh token, kept only so that it can be revoked. */
    sealedToken: string | null;
  };
  /** A sign-in that is on its way through the browser. */
  signInFlows: { keyDigest: string; sealed: string; expiresAt: number };
  passwordResets: { userId: string; codeDigest: string; expiresAt: number };
  businesses: {
    id: string;
    name: string;
    timeZone: string;
    region: string | null;
    mobileE164: string;
    mobileVerified: Generated<boolean>;
    lastVerifiedE164: string | null;
    fallbackE164: string | null;
    receptionistE164: string | null;
    status: Business['status'];
    language: Language;
    bookingEnabled: Generated<boolean>;
    slotMinutes: Generated<number>;
    hoursSavedAt: number | null;
    firstLiveAt: number | null;
    createdAt: number;
    deletedAt: number | null;
  };
  members: Owned & {
    id: string;
    userId: string;
    role: Member['role'];
    /** Null follows the business's language. */
    language: Language | null;
    notifyCalls: Generated<boolean>;
    notifyMessages: Generated<boolean>;
    notifyTickets: Generated<boolean>;
    createdAt: number;
  };
  invites: Owned & {
    id: string;
    codeDigest: string;
    isUsed: Generated<boolean>;
    expiresAt: number;
  };
}

export type BusinessRow = Selectable<AccountTables['businesses']>;
