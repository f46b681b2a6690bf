import { createNavigationRef } from '@/hooks/createNavigationRef';
import type { AppRuntime } from '@/services/runtime/AppRuntime';
import { CameraSession, type CameraRequest } from './CameraSession';

/** Passes a session to the Camera screen, because a route cannot carry its callback. */
export interface CameraStore {
  /** Opens the system camera, and then the Camera screen unless the user cancels. */
  openCamera(request: CameraRequest): Promise<void>;
  getSession(): CameraSession | undefined;
}

export function createCameraStore(runtime: AppRuntime): CameraStore {
  let latestSession: CameraSession | undefined;
  return {
    async openCamera(request) {
      const session = new CameraSession(runtime.services, request);
      const isSuccessful = await session.addPage();
      if (isSuccessful && session.store.getState().pages.length === 0) return session.close();
      latestSession = session;
      runtime.getStore(createNavigationRef).navigate('Camera');
    },
    getSession: () => latestSession,
  };
}
