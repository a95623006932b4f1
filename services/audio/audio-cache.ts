export interface AudioData {
  bytes: Uint8Array<ArrayBuffer>;
  /** iOS selects the decoder by file extension. */
  extension: string;
}

export interface AudioCache {
  /** Returns the URI of the audio stored under `key`. */
  findAudio: (key: string) => string | undefined;
  /** Returns the URI of the stored audio. */
  storeAudio: (key: string, audio: AudioData) => string;
  deleteAudio: (key: string) => void;
  deleteAllAudio: () => void;
}
