import type { AxiosProgressEvent } from 'axios';

import { postQuestion } from './ai-api';
import type { ApiClient } from './api-client';

const STREAM_TEXT = 'data: {"text":"To "}\n\ndata: {"text":"lessen."}\n\n';

/** Sends one progress event for each of `responseTexts`, and returns the distinct partial answers. */
function listPartialAnswers(responseTexts: string[]): string[] {
  const partialAnswers = new Set<string>();
  const client: ApiClient = {
    sendRequest(request) {
      for (const responseText of responseTexts) {
        request.onDownloadProgress?.({ event: { target: { responseText } } } as AxiosProgressEvent);
      }
      return new Promise(() => undefined);
    },
  };
  void postQuestion(client, { provider: 'A', prompt: 'abate' }, (text) => partialAnswers.add(text));
  return [...partialAnswers];
}

describe('the partial answer of postQuestion', () => {
  it('has each event once when the stream arrives one character at a time', () => {
    const responseTexts = Array.from(STREAM_TEXT, (_, index) => STREAM_TEXT.slice(0, index + 1));

    expect(listPartialAnswers(responseTexts)).toEqual(['', 'To ', 'To lessen.']);
  });

  it('is complete when the request is sent again after a 401 body', () => {
    const errorBody = '{"error":{"code":"unauthorized","message":"The token has expired"}}';

    expect(listPartialAnswers([errorBody, STREAM_TEXT])).toEqual(['', 'To lessen.']);
  });
});
