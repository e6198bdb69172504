import type { UploadFile } from '@/lib/services/MediaStore';

/** Reads a setting that tells a stand-in how to behave. See docs/development.md. */
export type ReadSetting = (
  name: 'dev.purchaseOutcome' | 'dev.providerEmail',
) => Promise<string | null>;

export interface DevPlatform {
  appUrl: string;
  readSetting: ReadSetting;
  keepUploadedFile(file: UploadFile): Promise<void>;
}
