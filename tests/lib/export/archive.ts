import { unzipSync } from 'fflate';
import Papa from 'papaparse';

/** Reads a ZIP back. `Buffer` keeps a byte order mark, which `TextDecoder` would drop. */
export function openArchive(zipBytes) {
  const files = unzipSync(zipBytes);
  const readBytes = (path) => Buffer.from(files[path]);
  const readText = (path) => readBytes(path).toString();
  return {
    paths: Object.keys(files),
    readBytes,
    readText,
    readJson: (path) => JSON.parse(readText(path)),
    readCsv: (path) => Papa.parse(readText(path), { header: true, skipEmptyLines: true }).data,
  };
}
