import type {ComponentType} from 'react';

export type ScreenList<PropsByName> = {
  [Name in keyof PropsByName]: {
    /** A function, so that Metro loads the screen's modules when it first opens. */
    getComponent: () => ComponentType<PropsByName[Name]>;
    /** A modal has no back button: it declares a left button that closes it. */
    isModal?: boolean;
  };
};
