export type AdResult = 'completed' | 'failed';

/** Rewarded ads. docs/release.md describes how to connect an ad network. */
export interface AdService {
  load: () => Promise<AdResult>;
  /** Resolves to `completed` only if the learner has watched the whole ad. */
  show: () => Promise<AdResult>;
}

/** The production service while no ad network is connected. */
export const unavailableAdService: AdService = {
  load: () => Promise.resolve('failed'),
  show: () => Promise.resolve('failed'),
};
