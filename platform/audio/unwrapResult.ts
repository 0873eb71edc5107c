import type {Result} from 'react-native-audio-api';

/** The recorder reports a failure in its result, and does not throw. */
export function unwrapResult<Value>(result: Result<Value>): Value {
  if (result.status === 'error') {
    throw new Error(result.message);
  }
  return result;
}
