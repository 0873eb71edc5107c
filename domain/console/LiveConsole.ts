import {createConsoleEngine, type ConsoleEngine} from './ConsoleEngine';
import type {ConsoleShow} from './ConsoleState';
import {cancelCommand} from './fixtureActions';
import {createOutput, type Output, type OutputServices} from './output/Output';
import {clearStage} from './playbackActions';

/** An engine wired to an output. Each live screen has its own. */
export interface LiveConsole {
  engine: ConsoleEngine;
  output: Output;
  /** Clears every level and ends the stream. */
  release(): void;
}

export function createLiveConsole(
  services: OutputServices,
  show: ConsoleShow,
): LiveConsole {
  const engine = createConsoleEngine(services.clock, show);
  const output = createOutput(services, {
    renderFrame: engine.renderFrame,
    // A node must not be left holding a reset or lamp value.
    renderFinalFrame() {
      engine.apply(cancelCommand);
      return engine.renderFrame();
    },
  });
  // Nor may a command that a network loss interrupted resume with the output.
  output.status.subscribe(({phase}) => {
    if (phase === 'off') {
      engine.apply(cancelCommand);
    }
  });

  return {
    engine,
    output,
    release() {
      // Many nodes hold the last frame, so that frame is dark.
      engine.apply(clearStage);
      output.stop();
      engine.reset();
    },
  };
}
