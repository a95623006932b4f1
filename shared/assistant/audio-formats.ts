/** The content type of each audio format that both phone platforms play, by file extension. */
export const AUDIO_CONTENT_TYPES = { wav: 'audio/wav', mp3: 'audio/mpeg', aac: 'audio/aac' };
