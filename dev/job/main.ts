import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { createNodeFileStore } from '@/dev/node/createNodeFileStore';
import { createNodeProcessingServices } from '@/dev/node/createNodeProcessingServices';
import { runJobRequest, type JobResponse } from './runJobRequest';

function readRequests(requestsPath: string | undefined): unknown[] {
  if (!requestsPath) throw new Error('usage: npm run --silent job -- REQUESTS.json');
  const requests: unknown = JSON.parse(fs.readFileSync(requestsPath, 'utf8'));
  if (!Array.isArray(requests)) throw new Error(`requestsPath=${requestsPath} must contain a JSON array`);
  return requests;
}

async function main(): Promise<void> {
  // npm runs a script in the package's directory; relative paths refer to the caller's.
  process.chdir(process.env.INIT_CWD ?? '.');
  const requests = readRequests(process.argv[2]);
  const rootDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'dinpatra-job-'));
  try {
    const services = createNodeProcessingServices(createNodeFileStore(rootDirectory));
    const responses: JobResponse[] = [];
    for (const request of requests) responses.push(await runJobRequest(request, services));
    process.stdout.write(`${JSON.stringify(responses, null, 2)}\n`);
  } finally {
    fs.rmSync(rootDirectory, { recursive: true, force: true });
  }
}

main().catch((error: unknown) => {
  console.error(String(error));
  process.exitCode = 1;
});
