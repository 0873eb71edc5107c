import type {RecordBatch} from '../../domain/records/tables';
import type {AppStore} from '../../store/createAppStore';
import {saveRecords} from '../../store/records/thunks';
import {settingsChanged, type Settings} from '../../store/settings';
import {setControl} from './controls';
import {findLayoutProblems} from './findLayoutProblems';

declare global {
  interface Window {
    /** What the screenshot and benchmark runners call inside the page. */
    automation: {
      changeSettings(changes: Partial<Settings>): void;
      saveRecords(batch: RecordBatch): void;
      setControl(name: string, value: string): void;
      findLayoutProblems(): string[];
    };
  }
}

export function exposeAutomation(store: AppStore): void {
  window.automation = {
    changeSettings(changes) {
      store.dispatch(settingsChanged(changes));
    },
    saveRecords(batch) {
      store.dispatch(saveRecords(batch));
    },
    setControl,
    findLayoutProblems,
  };
}
