import {RowGroup} from '../Card';
import type {IconDefinition} from '../icons/iconShape';
import {Row} from '../Row';
import {Sheet} from './Sheet';

export interface Action {
  label: string;
  onPress: () => void;
  description?: string;
  icon?: IconDefinition;
  isDestructive?: boolean;
}

interface ActionSheetProps {
  title: string;
  actions: Action[];
  /** Also called before the chosen action. */
  onClose: () => void;
}

export function ActionSheet({title, actions, onClose}: ActionSheetProps) {
  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup>
        {actions.map(action => {
          const color = action.isDestructive ? 'danger' : undefined;
          return (
            <Row
              key={action.label}
              title={action.label}
              subtitle={action.description}
              icon={action.icon}
              titleColor={color}
              iconColor={color}
              onPress={() => {
                onClose();
                action.onPress();
              }}
            />
          );
        })}
      </RowGroup>
    </Sheet>
  );
}
