import express, { type Response } from 'express';

import { listenOnLoopback, type LoopbackServer } from '@/dev/loopback-server';
import type { ChatMessage } from '@/server/src/models/model-types';

interface ModelRequest extends Record<string, unknown> {
  messages: ChatMessage[];
}
export type ModelHandler = (response: Response, request: ModelRequest) => unknown;

/** A loopback server in the role of a chat and speech service. */
export interface ModelStub extends LoopbackServer {
  requests: ModelRequest[];
  handleRequest: ModelHandler;
}

export function writeChunk(
  response: Response,
  content: string | null,
  finishReason?: string,
): void {
  const choices = [{ index: 0, delta: { content }, finish_reason: finishReason ?? null }];
  if (!response.headersSent) response.type('text/event-stream');
  response.write(`data: ${JSON.stringify({ choices })}\n\n`);
}

export function sendReply(response: Response, pieces: string[], finishReason = 'stop'): void {
  pieces.forEach((piece) => writeChunk(response, piece));
  writeChunk(response, null, finishReason);
  response.end('data: [DONE]\n\n');
}

export async function startModelStub(handleRequest: ModelHandler): Promise<ModelStub> {
  const app = express().use(express.json(), (request, response) => {
    stub.requests.push(request.body as ModelRequest);
    return stub.handleRequest(response, request.body as ModelRequest);
  });
  const stub: ModelStub = { ...(await listenOnLoopback(app)), requests: [], handleRequest };
  return stub;
}

/** Returns the environment that points both assistants and speech at `stub`. */
export function createStubEnvironment(stub: ModelStub): Record<string, string> {
  return {
    ASSISTANT_A_BASE_URL: stub.url,
    ASSISTANT_A_MODEL: 'model-a',
    ASSISTANT_B_BASE_URL: stub.url,
    ASSISTANT_B_MODEL: 'model-b',
    ASSISTANT_B_TOKEN_LIMIT_FIELD: 'max_completion_tokens',
    ASSISTANT_B_EXTRA_BODY: '{"reasoning_effort":"none"}',
    AI_SERVICE_NAMES: 'Stub AI',
    SPEECH_BASE_URL: stub.url,
    SPEECH_MODEL: 'speech-model',
    SPEECH_VOICES: 'first, second, third',
  };
}
