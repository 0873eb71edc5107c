import type {ConsoleShow} from './ConsoleState';
import {createDesk, type Desk} from './Desk';
import {cancelCommand} from './fixtureActions';
import {createOutput, type Output, type OutputServices} from './output/Output';

/** A desk wired to an output. Each live screen has its own. */
export interface LiveConsole {
  desk: Desk;
  output: Output;
  /** Clears every level and ends the stream. */
  release(): void;
}

export function createLiveConsole(
  services: OutputServices,
  show: ConsoleShow,
): LiveConsole {
  const desk = createDesk(services.clock, show);
  const output = createOutput(services, {
    renderFrame: desk.renderFrame,
    // A reset or lamp value must neither be held by a node nor resume with the output.
    renderFinalFrame() {
      desk.apply(cancelCommand);
      return desk.renderFrame();
    },
  });
  return {
    desk,
    output,
    release() {
      // Many nodes hold the last frame, so that frame is dark.
      desk.apply(state => ({...state, isBlackout: true}));
      output.stop();
      desk.reset();
    },
  };
}
