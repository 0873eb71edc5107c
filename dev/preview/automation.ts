import type {App} from '../../app/createApp';
import type {RecordBatch} from '../../domain/records/tables';
import {saveRecords} from '../../store/records/thunks';
import {settingsChanged, type Settings} from '../../store/settings';
import {setControl} from './controls';
import {findLayoutProblems} from './findLayoutProblems';

declare global {
  interface Window {
    /** What the screenshot and benchmark runners call inside the page. */
    automation: {
      changeSettings(changes: Partial<Settings>): void;
      saveRecords(batch: RecordBatch): Promise<void>;
      setControl(name: string, value: string): void;
      findLayoutProblems(): string[];
    };
  }
}

export function exposeAutomation({store, persistence}: App): void {
  window.automation = {
    changeSettings(changes) {
      store.dispatch(settingsChanged(changes));
    },
    async saveRecords(batch) {
      store.dispatch(saveRecords(batch));
      await persistence.flush();
    },
    setControl,
    findLayoutProblems,
  };
}
