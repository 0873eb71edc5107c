import type {ConsoleShow} from './ConsoleState';
import {createDesk, type Desk} from './Desk';
import {cancelCommand} from './fixtureActions';
import {createOutput, type Output, type OutputServices} from './output/Output';
import {clearStage} from './playbackActions';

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
    // A node must not be left holding a reset or lamp value.
    renderFinalFrame() {
      desk.apply(cancelCommand);
      return desk.renderFrame();
    },
  });
  // Nor may a command that a network loss interrupted resume with the output.
  output.status.subscribe(({phase}) => {
    if (phase === 'off') {
      desk.apply(cancelCommand);
    }
  });

  return {
    desk,
    output,
    release() {
      // Many nodes hold the last frame, so that frame is dark.
      desk.apply(clearStage);
      output.stop();
      desk.reset();
    },
  };
}
