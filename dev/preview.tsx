import { registerRootComponent } from 'expo';
import { useState, type ReactNode } from 'react';
import { App } from '@/app/App';
import type { AppRuntime } from '@/services/runtime/AppRuntime';
import { createPreviewServices, type PreviewServices } from './browser/createPreviewServices';
import { createPreviewControls, type PreviewControls } from './createPreviewControls';
import { PreviewPanel } from './PreviewPanel';

function Preview({ services }: { services: PreviewServices }): ReactNode {
  const [controls, setControls] = useState<PreviewControls>();

  function exposeControls(runtime: AppRuntime): void {
    const preview = createPreviewControls(services, runtime);
    setControls(preview);
    Object.assign(globalThis, { preview });
  }

  return (
    <>
      <App services={services} onLaunch={exposeControls} />
      {controls && <PreviewPanel controls={controls} />}
    </>
  );
}

void createPreviewServices().then((services) => registerRootComponent(() => <Preview services={services} />));
