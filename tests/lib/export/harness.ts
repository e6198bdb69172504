import { createExporter } from '@/lib/export/createExporter';
import { openArchive } from './archive';
import { buildPhotoDocuments } from './documents';

/** A `fetch` that serves ranges of `contentsById`. A file's URL is its id. */
export function createRangeFetch(contentsById) {
  return async (url, { headers }) => {
    const [start, end] = headers.Range.match(/\d+/g).map(Number);
    return new Response(contentsById[url].subarray(start, end + 1), { status: 206 });
  };
}

export function createBuildOptions(overrides = {}) {
  return { signal: new AbortController().signal, onProgress: () => {}, ...overrides };
}

function createMemoryFile(files) {
  const chunks = [];
  const file = {
    chunks,
    write: async (chunk) => void chunks.push(chunk),
    close: async () => {},
    read: async (offset, byteCount) => Buffer.concat(chunks).subarray(offset, offset + byteCount),
    remove: async () => void files.delete(file),
  };
  files.add(file);
  return file;
}

/** An exporter for a fixation with the photos `contentsById`, on an in-memory disk and network. */
export function createHarness(
  contentsById,
  { scope = { kind: 'fixation', id: 'trips' }, maxPartBytes, ...services } = {},
) {
  const files = new Set();
  const serveRange = createRangeFetch(contentsById);
  const fetchMock = jest.spyOn(globalThis, 'fetch').mockReset().mockImplementation(serveRange);
  const createFile = jest.fn(async () => createMemoryFile(files));
  const exporter = createExporter(
    scope,
    {
      source: { fetchFixation: async () => buildPhotoDocuments(contentsById) },
      getMediaUrl: async (fileId) => fileId,
      createFile,
      ...services,
    },
    maxPartBytes,
  );

  async function buildPart(partNumber = 1, options = {}) {
    const part = await exporter.buildPart(partNumber, createBuildOptions(options));
    return { ...part, archive: openArchive(Buffer.concat(part.file.chunks)) };
  }

  function failWrites(error) {
    createFile.mockImplementation(async () =>
      Object.assign(createMemoryFile(files), { write: () => Promise.reject(error) }),
    );
  }

  return { buildPart, files, fetchMock, serveRange, failWrites };
}
