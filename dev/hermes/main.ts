import './installGlobals';
import { runSampleJobs, type SampleFiles } from './runSampleJobs';

/** Defined by dev/scripts/checkHermes.ts when it bundles this file. */
declare const SAMPLE_FILES: SampleFiles;
/** The only output function of the Hermes command line. */
declare function print(text: string): void;

runSampleJobs(SAMPLE_FILES).then(
  (outputs) => print(JSON.stringify({ outputs })),
  (error: unknown) => print(JSON.stringify({ error: error instanceof Error ? error.stack : String(error) })),
);
