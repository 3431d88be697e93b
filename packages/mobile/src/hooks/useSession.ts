import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useAppDependencies } from '../context/AppDependenciesContext';
import { useAppServices } from '../context/AppServicesContext';
import {
  requestPasscode,
  revokeSession,
  verifyPasscode,
} from '../services/auth';
import type { SessionState } from '../stores/sessionStore';

export function useSession(): SessionState {
  return useStore(useAppServices().sessionStore);
}

/** The mutation's variable is the email address. */
export function useRequestPasscode(): UseMutationResult<void, Error, string> {
  const { apiClient } = useAppServices();
  return useMutation({
    mutationFn: email => requestPasscode(apiClient, email),
  });
}

/** The mutation's variable is the passcode. */
export function useSignIn(
  email: string
): UseMutationResult<void, Error, string> {
  const { getDeviceId } = useAppDependencies();
  const { apiClient, sessionService } = useAppServices();
  return useMutation({
    async mutationFn(code) {
      const { token } = await verifyPasscode(apiClient, {
        email,
        code,
        deviceId: await getDeviceId(),
      });
      await sessionService.startSession(token);
    },
  });
}

/** Signs out on this phone at once, also offline. A session that the server could not revoke expires unused. */
export function useSignOut(): () => Promise<void> {
  const { apiClient, sessionService } = useAppServices();
  return async () => {
    await Promise.allSettled([
      revokeSession(apiClient, { allDevices: false }),
      sessionService.endSession(),
    ]);
  };
}

/** Ends the local session only after the server has revoked all of them. */
export function useSignOutEverywhere(): UseMutationResult<void, Error, void> {
  const { apiClient, sessionService } = useAppServices();
  return useMutation({
    mutationFn: () => revokeSession(apiClient, { allDevices: true }),
    onSuccess: sessionService.endSession,
  });
}
