/** Migrates a recording that was stored before videos had a poster and an audio rendition. */
export function addRenditionFields(recording: object): object {
  return { ...recording, posterUrl: null, audioRendition: null };
}
