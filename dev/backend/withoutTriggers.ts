import { getServiceUrl } from '../addresses';

async function callHub(action: string): Promise<void> {
  const response = await fetch(`${getServiceUrl('hub')}/functions/${action}`, { method: 'PUT' });
  if (!response.ok) throw new Error(`Hub action ${action} returned status ${response.status}`);
}

/** Runs bulk writes with the emulator's triggers off. The caller computes what they would have. */
export async function runWithoutTriggers(writeData: () => Promise<void>): Promise<void> {
  await callHub('disableBackgroundTriggers');
  try {
    await writeData();
  } finally {
    await callHub('enableBackgroundTriggers');
  }
}
