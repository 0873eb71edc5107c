import type {OtherSource} from './otherSources';

/** Why output stopped without the operator asking. */
export type StopCause =
  {kind: 'screenLeft' | 'networkLost'} | {kind: 'failed'; reason: string};

/** Lists of universes are ascending. */
export interface OutputStatus {
  /** No level is sent while listening. */
  phase: 'off' | 'listening' | 'live';
  stopCause: StopCause | null;
  liveUniverses: number[];
  /** Live universes that no Art-Net node outputs, or that Art-Net cannot number. */
  unreachableUniverses: number[];
  /** Touched universes that are not sent yet, because listening or a conflict is unfinished. */
  pendingUniverses: number[];
  /** Touched universes that the operator chose not to send. */
  declinedUniverses: number[];
  /** Other sources on pending universes. The operator must accept or decline them. */
  conflicts: OtherSource[];
  /** Other sources on live universes. */
  sharedSources: OtherSource[];
}

export const OFF_STATUS: OutputStatus = {
  phase: 'off',
  stopCause: null,
  liveUniverses: [],
  unreachableUniverses: [],
  pendingUniverses: [],
  declinedUniverses: [],
  conflicts: [],
  sharedSources: [],
};
