import type { BytePatch, ByteReader } from './bytes';
import {
  createVoidPatch,
  readBlockTimestamp,
  readElement,
  readFloatValue,
  readUintValue,
  type EbmlElement,
} from './ebmlElements';
import type { VideoInfo } from './videoInfo';

const IDS = {
  seek: 0x4dbb,
  seekId: 0x53ab,
  timestampScale: 0x2ad7b1,
  duration: 0x4489,
  pixelWidth: 0xb0,
  pixelHeight: 0xba,
  cluster: 0x1f43b675,
  clusterTimestamp: 0xe7,
  simpleBlock: 0xa3,
  block: 0xa1,
};
const PARENT_IDS = Object.values({
  segment: 0x18538067,
  seekHead: 0x114d9b74,
  seek: IDS.seek,
  info: 0x1549a966,
  tracks: 0x1654ae6b,
  trackEntry: 0xae,
  video: 0xe0,
  blockGroup: 0xa0,
});
const METADATA_IDS = Object.values({
  tags: 0x1254c367,
  attachments: 0x1941a469,
  chapters: 0x1043a770,
  title: 0x7ba9,
  date: 0x4461,
  segmentFileName: 0x7384,
  trackName: 0x536e,
  void: 0xec,
});
const DEFAULT_NANOSECONDS_PER_TICK = 1e6;

/** Reads a WebM file, and throws if it is malformed. */
export async function readWebmInfo(reader: ByteReader): Promise<VideoInfo> {
  const metadataPatches: BytePatch[] = [];
  const size = { width: 0, height: 0 };
  let nanosecondsPerTick = DEFAULT_NANOSECONDS_PER_TICK;
  let declaredTicks = 0;
  let clusterTicks = 0;
  let lastBlockTicks = 0;
  let seekEntry: EbmlElement | null = null;

  let offset = 0;
  while (offset < reader.size) {
    const element = await readElement(reader, offset);
    switch (element.id) {
      case IDS.timestampScale:
        nanosecondsPerTick = readUintValue(element);
        break;
      case IDS.duration:
        declaredTicks = readFloatValue(element);
        break;
      case IDS.pixelWidth:
        size.width = readUintValue(element);
        break;
      case IDS.pixelHeight:
        size.height = readUintValue(element);
        break;
      case IDS.clusterTimestamp:
        clusterTicks = readUintValue(element);
        break;
      case IDS.simpleBlock:
      case IDS.block:
        lastBlockTicks = Math.max(lastBlockTicks, clusterTicks + readBlockTimestamp(element));
        break;
      case IDS.seek:
        seekEntry = element;
        break;
      case IDS.seekId:
        // The index must not point to an erased element.
        if (seekEntry && METADATA_IDS.includes(readUintValue(element))) {
          metadataPatches.push(createVoidPatch(seekEntry));
        }
        break;
      default:
        if (METADATA_IDS.includes(element.id)) metadataPatches.push(createVoidPatch(element));
    }
    // Browsers record no duration, so only then are the blocks of each cluster visited.
    const needsBlocks = element.id === IDS.cluster && declaredTicks === 0;
    const visitsChildren = needsBlocks || PARENT_IDS.includes(element.id);
    offset = visitsChildren || element.end === null ? element.bodyStart : element.end;
  }

  const durationSec = (Math.max(declaredTicks, lastBlockTicks) * nanosecondsPerTick) / 1e9;
  return { size: size.width > 0 ? size : null, durationSec, metadataPatches };
}
