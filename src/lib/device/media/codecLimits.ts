/** The largest image that a ThumbHash encoder accepts. */
export const THUMBHASH_EDGE_PIXELS = 100;

/** A decoder that lacks a video's codec may report neither a frame nor an error. */
export const VIDEO_LOAD_TIMEOUT_MS = 10_000;
