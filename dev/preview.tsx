import { registerRootComponent } from 'expo';
import { useState, type ReactNode } from 'react';
import { App } from '@/app/App';
import type { AppRuntime } from '@/services/runtime/AppRuntime';
import { createPreviewServices, type PreviewServices } from './browser/createPreviewServices';
import { createPreviewControls, type PreviewControls } from './createPreviewControls';
import { MemoryKeyValueStore } from './MemoryKeyValueStore';
import { PreviewPanel } from './PreviewPanel';
import { drawSamplePdf } from './sampleData/drawSamplePdf';
import { FIVE_YEARS_DAY_COUNT, storeHistory } from './sampleData/storeHistory';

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

/** `?fiveYears` starts with five years of data, kept in memory because they exceed the browser's local storage. */
async function startPreview(): Promise<void> {
  const services = await createPreviewServices();
  if (new URLSearchParams(location.search).has('fiveYears')) {
    const pdfBytes = await drawSamplePdf({
      title: 'Notes',
      headings: ['Notes'],
      color: [0.3, 0.3, 0.9],
      seed: 1,
    });
    services.keyValueStore = new MemoryKeyValueStore();
    await storeHistory(services, FIVE_YEARS_DAY_COUNT, () => pdfBytes);
  }
  registerRootComponent(() => <Preview services={services} />);
}

void startPreview();
