import {useState} from 'react';

/**
 * Echoes typed text in the same render. Inside a sheet the new value arrives
 * one commit later, and a native input would move its cursor in between.
 */
export function useDraftText(
  value: string,
  onChangeText: (text: string) => void,
) {
  const [draft, setDraft] = useState({text: value, baseValue: value});
  if (draft.baseValue !== value) {
    setDraft({text: value, baseValue: value});
  }
  return {
    value: draft.text,
    onChangeText(text: string) {
      setDraft({text, baseValue: value});
      onChangeText(text);
    },
  };
}
