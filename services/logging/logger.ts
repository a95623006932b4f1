export interface Logger {
  /** Records a failure that the app has handled. `message` must not contain the learner's text. */
  logError: (message: string, cause: unknown) => void;
}

/** Writes to the device log. A crash reporting service would replace it in the entry point. */
export const consoleLogger: Logger = {
  logError: (message, cause) => console.warn(message, cause),
};
