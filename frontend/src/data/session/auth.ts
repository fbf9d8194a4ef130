import { FirebaseError } from 'firebase/app';
import {
  createUserWithEmailAndPassword,
  onAuthStateChanged,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
} from 'firebase/auth';
import { useEffect, useState } from 'react';
import { useServices } from '../../contexts/ServicesContext';

export type AuthFailure =
  | 'invalid-credentials'
  | 'invalid-email'
  | 'email-in-use'
  | 'weak-password'
  | 'too-many-attempts'
  | 'account-disabled'
  | 'unreachable'
  | 'unknown';

// Production answers `invalid-credential` where the emulator answers `wrong-password` or `user-not-found`.
const FAILURE_BY_ERROR_CODE: Record<string, AuthFailure> = {
  'auth/invalid-credential': 'invalid-credentials',
  'auth/wrong-password': 'invalid-credentials',
  'auth/user-not-found': 'invalid-credentials',
  'auth/invalid-email': 'invalid-email',
  'auth/email-already-in-use': 'email-in-use',
  'auth/weak-password': 'weak-password',
  'auth/password-does-not-meet-requirements': 'weak-password',
  'auth/too-many-requests': 'too-many-attempts',
  'auth/user-disabled': 'account-disabled',
  'auth/network-request-failed': 'unreachable',
  'auth/timeout': 'unreachable',
};

export function getAuthFailure(error: unknown): AuthFailure {
  return error instanceof FirebaseError ? (FAILURE_BY_ERROR_CODE[error.code] ?? 'unknown') : 'unknown';
}

/** Each action rejects with an error that `getAuthFailure` classifies. */
export interface AuthActions {
  signIn(email: string, password: string): Promise<void>;
  createAccount(email: string, password: string): Promise<void>;
  /** Also resolves for an unknown address, so that the screen does not reveal who has an account. */
  sendPasswordReset(email: string): Promise<void>;
}

function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

export function useAuthActions(): AuthActions {
  const { auth } = useServices().firebase;
  return {
    async signIn(email, password) {
      await signInWithEmailAndPassword(auth, normalizeEmail(email), password);
    },
    async createAccount(email, password) {
      await createUserWithEmailAndPassword(auth, normalizeEmail(email), password);
    },
    async sendPasswordReset(email) {
      try {
        await sendPasswordResetEmail(auth, normalizeEmail(email));
      } catch (error) {
        if (getAuthFailure(error) !== 'invalid-credentials') throw error;
      }
    },
  };
}

/** Null until Auth has restored the session. */
export function useSignInEmail(): string | null {
  const { auth } = useServices().firebase;
  const [email, setEmail] = useState(auth.currentUser?.email ?? null);
  useEffect(() => onAuthStateChanged(auth, (user) => setEmail(user?.email ?? null)), [auth]);
  return email;
}
