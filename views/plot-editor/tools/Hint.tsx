import {Text} from '../../../components/Text';

export function Hint({text}: {text: string}) {
  return (
    <Text variant="caption" color="textMuted">
      {text}
    </Text>
  );
}
